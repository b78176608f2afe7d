import { View } from "react-native";

import type { MosqueMatch } from "../../../Timekeeping/matchMosque";
import { TIME_NAMES, type TimeName } from "../../../Timekeeping/methods";
import { useWording } from "../hooks/appContext";
import Card from "../Ui/Card";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import Row from "../Ui/Row";

const MosqueResult = ({ calculation, times }: MosqueMatch) => {
  const { t, time, joined } = useWording();
  const { method, asrSchool, nightRule = "angle", customAngles, adjustments } = calculation;
  const shift = (minutes = 0) =>
    minutes !== 0 && t(minutes > 0 ? "mosque.later" : "mosque.earlier", { minutes: Math.abs(minutes) });
  const angles: Partial<Record<TimeName, number>> =
    method === "Custom" ? { fajr: customAngles?.fajrAngle, isha: customAngles?.ishaAngle } : {};
  const ruleOf = (name: TimeName) =>
    joined(
      name === "asr" && t(`prayerTimes.${asrSchool}`),
      !!angles[name] && t("qibla.degrees", { degrees: angles[name] }),
      nightRule !== "angle" && times.estimated.includes(name) && t(`prayerTimes.${nightRule}`),
      shift(adjustments[name]),
    );

  return (
    <>
      <Card accessible>
        <Hint centered>{t("mosque.found")}</Hint>
        <Label kind="heading" centered>
          {t(`methods.${method}`)}
        </Label>
      </Card>
      <View>
        {TIME_NAMES.map((name) => (
          <Row
            key={name}
            title={t(`worship.${name}`)}
            detail={ruleOf(name)}
            end={<Label kind="strong">{time(times[name])}</Label>}
          />
        ))}
      </View>
      <Hint centered>{t("mosque.oneDay")}</Hint>
    </>
  );
};

export default MosqueResult;

/*
The method that was found, and what each time needed beyond it.
*/
