import { useSyncExternalStore } from "react";

import { alarms, ringing } from "../phone/alarms";
import { appName } from "../phone/apps";
import { clock } from "../phone/clock";

const RingingAlarm = () => {
  const alarm = useSyncExternalStore(clock.everySecond, ringing);
  return (
    alarm && (
      <div className="over-phone ringing" role="alertdialog" aria-label={alarm.title}>
        <small>{appName("mawqut")}</small>
        <h2>{alarm.title}</h2>
        <button onClick={() => alarms.cancel(alarm.id)}>{alarm.stopLabel}</button>
      </div>
    )
  );
};

export default RingingAlarm;

/*
The system's alarm, over whatever the phone was showing.
*/
