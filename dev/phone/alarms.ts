import { inMemoryAlarms } from "../../test/support/inMemoryAlarms";
import { say } from "./apps";
import { clock } from "./clock";
import { askPermission } from "./sheets";
import { changePhone, phone } from "./state";

export const { service: alarms, ringing } = inMemoryAlarms({
  now: clock.now,
  ask: () => askPermission(say("Allow Mawqut to schedule alarms?", "السماح لموقوت بضبط المنبّهات؟")),
  read: () => phone().alarms,
  write: (state) => changePhone({ alarms: state }),
});

/*
The pretend phone's alarms, which ring whether or not Mawqut is running.
*/
