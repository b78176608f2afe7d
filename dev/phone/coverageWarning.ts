import type { InMemoryScreenTime } from "../../test/inMemoryScreenTime";
import { clock } from "./clock";
import { changePhone, phone } from "./state";

export const deliverWarnings = (screenTime: InMemoryScreenTime) => {
  let deliveredTo = clock.now();
  clock.everySecond(() => {
    const [warning, now] = [screenTime.warning(), clock.now()];
    if (warning && deliveredTo < warning.at && warning.at <= now && phone().notifications === "granted")
      void changePhone({ banner: { ...warning, id: "coverage", screen: "Home" } });
    deliveredTo = now;
  });
};

/*
The notification that Screen Time's extensions leave for when blocking is about to run out.
*/
