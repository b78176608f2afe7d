import { useSyncExternalStore } from "react";

import { isPausedOn } from "../../Blocking/pause";
import { useAppSelector } from "../../Redux/hooks";
import { selectLastRing, selectRings } from "../../Redux/selectors/alarm";
import { useServices, useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";

const NextRing = () => {
  const { t, moment, date } = useWording();
  const { navigate } = useRoutes();
  const [{ clock }, rings] = [useServices(), useAppSelector(selectRings)];
  const next = useSyncExternalStore(clock.everySecond, () => rings.find(({ at }) => at > clock.now()));
  const last = useAppSelector(selectLastRing);
  const hasPlace = useAppSelector(({ settings }) => !!settings.place);
  const canWarn = useAppSelector(({ sync }) => sync.reminderPermission === "granted");
  const isPaused = useAppSelector(({ rules, clock }) => isPausedOn(rules.pause, "alerts", clock.today));

  if (!hasPlace) {
    return (
      <Notice icon="map-marker-outline" text={t("alarm.noPlace")}>
        <Button compact kind="outline" label={t("place.title")} onPress={() => navigate("Location")} />
      </Notice>
    );
  }
  return (
    <>
      {isPaused && <Notice icon="pause" text={t("alarm.paused")} />}
      {next && last && (
        <Notice
          icon="alarm-check"
          title={t("alarm.next", { moment: moment(next.at) })}
          text={t(canWarn ? "alarm.until" : "alarm.untilUnwarned", { date: date(last.date, "full") })}
        />
      )}
    </>
  );
};

export default NextRing;

/*
The next ring and how far ahead the alarm is set, or why it is not.
*/
