import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { settingsChanged } from "../../../Redux/slices/settings";
import { methodsNear } from "../../../Timekeeping/countries";
import { ASR_SCHOOLS } from "../../../Timekeeping/methods";
import Chips from "../Forms/Chips";
import Dropdown from "../Forms/Dropdown";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import AngleField from "./AngleField";

const MethodFields = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { method, asrSchool, place } = useAppSelector(({ settings }) => settings);
  const offered = methodsNear(place);
  const methods = offered.includes(method) ? offered : [method, ...offered];
  return (
    <>
      <Dropdown
        label={t("prayerTimes.method")}
        options={methods.map((value) => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={(chosen) =>
          dispatch(settingsChanged({ method: chosen, isMethodLocal: false, replacedDefault: null }))
        }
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
