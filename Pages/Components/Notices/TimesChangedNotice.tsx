import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectChangeOfDefault } from "../../../Redux/selectors/place";
import { settingsChanged } from "../../../Redux/slices/settings";
import { returnToFirstDefault } from "../../../Redux/thunks/firstDefaults";
import { PRAYERS } from "../../../Timekeeping/methods";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const TimesChangedNotice = () => {
  const dispatch = useAppDispatch();
  const { t, time } = useWording();
  const change = useAppSelector(selectChangeOfDefault);
  if (!change) return null;

  const { method, before, now } = change;
  const lines = PRAYERS.filter((prayer) => before[prayer] !== now[prayer]).map((prayer) =>
    t("prayerTimes.changedTime", {
      prayer: t(`worship.${prayer}`),
      now: time(now[prayer]),
      before: time(before[prayer]),
    }),
  );
  return (
    <Notice
      icon="clock-check-outline"
      title={t("prayerTimes.changed")}
      text={[t("prayerTimes.changedText", { method: t(`methods.${method}`) }), ...lines].join("\n")}
    >
      <Button kind="quiet" label={t("prayerTimes.keepEarlier")} onPress={() => dispatch(returnToFirstDefault())} />
      <Button
        compact
        kind="plain"
        label={t("common.ok")}
        onPress={() => dispatch(settingsChanged({ replacedDefault: null }))}
      />
    </Notice>
  );
};

export default TimesChangedNotice;

/*
Says once that an update moved the user to a better method, and which times that changed.
*/
