import { StyleSheet, View } from "react-native";

import { useAppSelector } from "../../../Redux/hooks";
import { selectTimetable } from "../../../Redux/selectors/timetable";
import { SPACE } from "../../../Theme";
import type { MosqueMatch } from "../../../Timekeeping/matchMosque";
import type { TimeName } from "../../../Timekeeping/methods";
import Input from "../Forms/Input";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";
import Label from "../Ui/Label";
import Line from "../Ui/Line";
import Problem from "../Ui/Problem";

interface MosqueTimeFieldProps {
  name: TimeName;
  /** The last one before it that has been typed. */
  previous: TimeName;
  text: string;
  problem: MosqueMatch["doubts"][TimeName] | "unreadable";
  onType: (text: string) => void;
}

const MosqueTimeField = ({ name, previous, text, problem, onType }: MosqueTimeFieldProps) => {
  const { t, shortTime } = useWording();
  const ours = shortTime(useAppSelector((state) => selectTimetable(state)?.(state.clock.today)[name] ?? 0));
  const label = t(`worship.${name}`);
  const cause = problem === "late" && name === "sunrise" ? "lateSunrise" : problem;
  return (
    <View style={styles.field}>
      <Line spread>
        <View accessible>
          <Label kind="strong">{name === "sunrise" ? t("mosque.optional", { name: label }) : label}</Label>
          <Hint>{t("mosque.ours", { time: ours })}</Hint>
        </View>
        <Input
          label={label}
          value={text}
          onChangeText={onType}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          isRefused={!!problem}
          style={styles.input}
        />
      </Line>
      <Problem
        text={cause && t(`mosque.${cause}`, { name: label, previous: t(`worship.${previous}`), example: ours })}
      />
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: SPACE.xs }, input: { width: 128, textAlign: "center" } });

export default MosqueTimeField;

/*
One of the mosque's times as typed, beside ours.
*/
