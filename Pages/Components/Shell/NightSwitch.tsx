import { useColorScheme } from "react-native";

import { useAppDispatch } from "../../../Redux/hooks";
import { switchNight } from "../../../Redux/thunks/night";
import { useWording } from "../hooks/appContext";
import { useIsNight } from "../hooks/useIsNight";
import IconButton from "../Ui/IconButton";

const NightSwitch = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const isPhoneDark = useColorScheme() === "dark";
  const isNight = useIsNight();
  return (
    <IconButton
      icon={isNight ? "white-balance-sunny" : "weather-night"}
      label={t(isNight ? "settings.toDay" : "settings.toNight")}
      onPress={() => dispatch(switchNight(isPhoneDark))}
    />
  );
};

export default NightSwitch;

/*
Turns the whole app dark, or light again, without leaving the page.
*/
