import { useColorScheme } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { selectIsNight } from "../../../Redux/selectors/night";

export const useIsNight = () => {
  const isPhoneDark = useColorScheme() === "dark";
  return useAppSelector((state) => selectIsNight(state, isPhoneDark));
};

/*
Whether it is night for the app, by the setting, the phone's appearance and the sun.
*/
