import { endsNextDay } from "../../Blocking/kinds/clockEnd";
import type { Rule } from "../../Blocking/kinds/kinds";
import type { PrayerRule } from "../../Blocking/kinds/prayer";
import { useAppSelector } from "../../Redux/hooks";
import { aDayOn, weekFrom } from "../../Timekeeping/days";
import Chips from "../Components/Forms/Chips";
import TimeField from "../Components/Forms/TimeField";
import { useWording } from "../Components/hooks/appContext";
import Hint from "../Components/Ui/Hint";
import Problem from "../Components/Ui/Problem";
import Section from "../Components/Ui/Section";
import { toggled } from "./toggled";
import type { DraftProps } from "./useDraft";

const FIRST_TIMES = {
  quran: { startTime: "20:30", endTime: "23:00" },
  morningAdhkar: { startTime: "07:00", endTime: "11:00" },
  eveningAdhkar: { startTime: "17:00", endTime: "21:00" },
};

const TimeFields = ({ rule, change, problem }: DraftProps<Exclude<Rule, PrayerRule>>) => {
  const { type } = rule;
  const { t, date } = useWording();
  const week = weekFrom(useAppSelector(({ clock }) => clock.firstWeekday));
  const isLate = type === "quran" && (rule.startTime ?? "") > "21:00";

  /** A choice between the worship's own time and one set by the clock. */
  const choice = (name: "startTime" | "endTime", label: string, natural: string) => (
    <Chips
      columns={2}
      label={label}
      options={[
        { value: false, label: natural },
        { value: true, label: t("editor.fixedTime") },
      ]}
      chosen={!!rule[name]}
      onPress={(isFixed) => change({ [name]: isFixed ? (rule[name] ?? FIRST_TIMES[type][name]) : null })}
    />
  );
  const picker = (name: "startTime" | "endTime") =>
    !!rule[name] && (
      <TimeField label={t(`editor.${name}`)} value={rule[name]} onChange={(time) => change({ [name]: time })} />
    );

  return (
    <>
      <Section title={t("editor.starts")}>
        {type !== "quran" && choice("startTime", t("editor.starts"), t(`editor.${type}Start`))}
        {picker("startTime")}
        {type === "quran" && (
          <Chips
            columns={4}
            label={t("editor.days")}
            options={week.map((value) => ({ value, label: date(aDayOn(value), "weekdayShort") }))}
            chosen={rule.days}
            onPress={(day) => change({ days: toggled(week, rule.days, day) })}
          />
        )}
        <Problem text={problem("startNeedsPlace", "noDay")} />
      </Section>
      <Section title={t("editor.ends")}>
        {choice("endTime", t("editor.ends"), t(isLate ? "editor.lateQuranEnd" : `editor.${type}End`))}
        {picker("endTime")}
        {endsNextDay(rule) && <Hint>{t("editor.nextDay")}</Hint>}
        <Problem text={problem("endNeedsPlace", "startPassesEnd", "endEqualsStart")} />
      </Section>
    </>
  );
};

export default TimeFields;

/*
When a Quran or adhkar rule starts, on which days, and when it gives up.
*/
