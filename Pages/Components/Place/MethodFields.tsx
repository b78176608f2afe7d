import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { settingsChanged } from "../../../Redux/slices/settings";
import { ASR_SCHOOLS, METHODS } from "../../../Timekeeping/methods";
import Chips from "../Forms/Chips";
import Dropdown from "../Forms/Dropdown";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import AngleField from "./AngleField";

const MethodFields = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { method, asrSchool } = useAppSelector(({ settings }) => settings);
  return (
    <>
      <Dropdown
        label={t("prayerTimes.method")}
        options={METHODS.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={(chosen) => dispatch(settingsChanged({ method: chosen }))}
      />
      {method === "Custom" && (
        <>
          <AngleField name="fajrAngle" />
          <AngleField name="ishaAngle" />
        </>
      )}
      <Hint aria-hidden>{t("prayerTimes.asrSchool")}</Hint>
      <Chips
        columns={2}
        label={t("prayerTimes.asrSchool")}
        options={ASR_SCHOOLS.map((value) => ({ value, label: t(`prayerTimes.${value}`) }))}
        chosen={asrSchool}
        onPress={(chosen) => dispatch(settingsChanged({ asrSchool: chosen }))}
      />
    </>
  );
};

export default MethodFields;

/*
The calculation method and the Asr school. A change applies at once.
*/
