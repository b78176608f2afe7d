import type { Alarm, AlarmPermission, Alarms } from "../../Services/alarms";
import { MINUTE } from "../../Timekeeping/days";

const GIVES_UP_AFTER = 15 * MINUTE;
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Apple publishes no limit. */
export const freshAlarms = () => ({ permission: "undetermined" as AlarmPermission, set: [] as Alarm[], limit: 50 });

type AlarmState = ReturnType<typeof freshAlarms>;

interface Host {
  now(): number;
  ask(): Promise<boolean>;
  read(): AlarmState;
  write(state: AlarmState): unknown;
}

export const inMemoryAlarms = ({ now, ask, read, write }: Host) => {
  const change = (changes: Partial<AlarmState>) => void write({ ...read(), ...changes });
  const live = () => read().set.filter(({ at }) => at + GIVES_UP_AFTER > now());
  const permitted = () => {
    if (read().permission !== "granted") throw new Error("Alarms are not permitted");
    return live();
  };

  const service: Alarms = {
    getPermission: async () => read().permission,
    requestPermission: async () => {
      if (read().permission === "undetermined") change({ permission: (await ask()) ? "granted" : "denied" });
      return read().permission;
    },
    list: async () => permitted().map(({ id }) => id),
    schedule: async (alarm) => {
      const set = permitted();
      if (!UUID.test(alarm.id) || set.some(({ id }) => id === alarm.id)) throw new Error("Not a new UUID");
      if (alarm.at <= now()) throw new Error("The time has passed");
      if (set.length >= read().limit) throw new Error("Too many alarms");
      change({ set: [...set, alarm].sort((a, b) => a.at - b.at) });
    },
    cancel: async (id) => change({ set: permitted().filter((alarm) => alarm.id !== id) }),
  };

  return {
    service,
    ringing: () => (read().permission === "granted" ? live().find(({ at }) => at <= now()) : undefined),
  };
};

/*
The system's alarms, for the tests and the preview.
*/
