import { shallowEqual } from "react-redux";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectMoonQuestion } from "../../../Redux/selectors/place";
import { adjustHijri } from "../../../Redux/thunks/hijri";
import { addDays, type Day } from "../../../Timekeeping/days";
import { useWording } from "../hooks/appContext";
import { useToday } from "../hooks/useToday";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";
import { toastOnceStored } from "./toastOnceStored";

const MoonNotice = () => {
  const dispatch = useAppDispatch();
  const { t, date, hijriMonth } = useWording();
  const today = useToday();
  const question = useAppSelector(selectMoonQuestion, shallowEqual);
  const offset = useAppSelector(({ settings }) => settings.hijriOffset);
  if (!question) return null;

  const { isShownAsBegun, ifTomorrow, otherwise } = question;
  const month = hijriMonth(question.month);
  const answer = (hijriOffset: number, firstDay: Day | null) => {
    dispatch(adjustHijri({ hijriOffset, moonAnswer: { on: today, hasBegun: !!firstDay } }));
    void dispatch(
      toastOnceStored({
        title: firstDay
          ? t("moon.begins", { month, date: date(firstDay, "weekdayDayMonth") })
          : t("moon.waits", { month }),
        text: hijriOffset === offset ? undefined : t("moon.moved"),
        action: {
          label: t("common.undo"),
          onPress: () => dispatch(adjustHijri({ hijriOffset: offset, moonAnswer: null })),
        },
      }),
    );
  };

  return (
    <Notice
      icon="moon-waxing-crescent"
      title={t(isShownAsBegun ? "moon.begunQuestion" : "moon.question", { month })}
      text={t(isShownAsBegun ? "moon.begunText" : "moon.text")}
    >
      <Button
        compact
        kind="plain"
        label={t(isShownAsBegun ? "moon.today" : "moon.later")}
        onPress={() => answer(otherwise, isShownAsBegun ? today : null)}
      />
      <Button
        compact
        kind="plain"
        label={t(isShownAsBegun ? "moon.notToday" : "moon.tomorrow")}
        onPress={() => answer(ifTomorrow, addDays(today, 1))}
      />
    </Notice>
  );
};

export default MoonNotice;

/*
Asks when Ramadan or Shawwal begins, and sets the Hijri adjustment. Neither answer is the suggested one.
*/
