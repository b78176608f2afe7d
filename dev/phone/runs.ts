import { appFor } from "../../Redux/store";
import type { Services } from "../../Services/services";
import { changePhone, onPhoneChange, phone } from "./state";
import { whileRunning } from "./whileRunning";

let runs = 0;

const startRun = (base: Services, hasScreens: boolean) => {
  const stopper = new AbortController();
  const wrapped = Object.entries(base).map(([name, service]) => [
    name,
    typeof service === "function" ? service : whileRunning(service, stopper.signal),
  ]);
  const run = { number: ++runs, services: Object.fromEntries(wrapped) as Services, stopper, hasScreens };
  void changePhone({ run });
  return run;
};

/** Starts Mawqut now, and whenever it is opened while not running. */
export const launchWhenOpened = (base: Services) => {
  const launch = () => {
    const { front, run } = phone();
    if (front !== "mawqut" || run?.hasScreens) return;
    if (run) void changePhone({ run: { ...run, hasScreens: true } });
    else startRun(base, true);
  };
  launch();
  onPhoneChange(launch);
};

export const quitApp = async () => {
  const { run } = phone();
  // The app switcher comes first, which gives the app a moment in the background.
  await changePhone({ front: "home" });
  await new Promise((resume) => setTimeout(resume, 300));
  run?.stopper.abort();
  await changePhone({ run: null });
};

export const refreshOnce = (base: Services) => appFor((phone().run ?? startRun(base, false)).services).refresh();

/*
Mawqut's process on the pretend phone. Each run has a store of its own.
*/
