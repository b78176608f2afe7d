import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { settingsChanged } from "../../Redux/slices/settings";
import { APPEARANCES } from "../../Theme";
import Chips from "../Components/Forms/Chips";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Section from "../Components/Ui/Section";

const NightSetting = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const chosen = useAppSelector(({ settings }) => settings.appearance);
  const hasPlace = useAppSelector(({ settings }) => !!settings.place);
  return (
    <Section icon="weather-night" title={t("settings.nightColors")}>
      <Chips
        columns={2}
        label={t("settings.nightColors")}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.${value}`) }))}
        chosen={chosen}
        onPress={(appearance) => dispatch(settingsChanged({ appearance, nightSwitch: undefined }))}
      />
      {chosen === "sunset" && !hasPlace && <Hint>{t("settings.sunsetNeedsPlace")}</Hint>}
    </Section>
  );
};

export default NightSetting;

/*
When the app goes dark.
*/
