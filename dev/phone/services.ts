import { RETURN_APPS, RETURN_URLS } from "../../Blocking/returnApps";
import type { Device, Location, Presence, Services } from "../../Services/services";
import { inMemoryScreenTime } from "../../test/inMemoryScreenTime";
import { alarms } from "./alarms";
import { INSTALLED, say } from "./apps";
import { clock } from "./clock";
import { watchHeading } from "./compass";
import { deliverWarnings } from "./coverageWarning";
import { files } from "./files";
import { links } from "./links";
import { PLACES } from "./places";
import { purchases } from "./purchases";
import { deliverDue, reminders } from "./reminders";
import { askApps, askPermission } from "./sheets";
import { changePhone, onPhoneChange, phone } from "./state";
import { storage } from "./storage";
import TimePicker from "./TimePicker";

/** What cannot be felt or seen in a browser is counted on the page's root element. */
const count = (name: string, step = 1) => {
  const { dataset } = document.documentElement;
  dataset[name] = String(Number(dataset[name] ?? 0) + step);
};

const presence = (): Presence => (phone().front !== "mawqut" ? "background" : phone().sheet ? "inactive" : "active");

const device: Device = {
  regional: () => {
    const { zone, firstWeekday } = PLACES[phone().place];
    return { zone, firstWeekday, uses24Hour: phone().uses24Hour };
  },
  presence,
  onPresenceChange: (listener) => {
    let last = presence();
    return onPhoneChange(() => last !== presence() && listener((last = presence())));
  },
  keepAwake: () => (count("awake"), () => count("awake", -1)),
  openUrl: async (url) => {
    if (url.startsWith("https:")) return void window.open(url, "_blank", "noopener");
    const named = RETURN_APPS.find((id) => RETURN_URLS[id] === url);
    const front = INSTALLED.find((id) => id === named);
    if (!front) throw new Error(`No app opens ${url}`);
    await changePhone({ front });
  },
  openSettings: () => void changePhone({ front: "home" }),
  newId: () => crypto.randomUUID(),
};

const location: Location = {
  isPermitted: async () => ["allowed", "timeout"].includes(phone().location),
  requestPermission: async () => {
    if (phone().location === "ask") {
      const isAllowed = await askPermission(say("Allow Mawqut to use your location?", "السماح لموقوت باستخدام موقعك؟"));
      await changePhone({ location: isAllowed ? "allowed" : "denied" });
    }
    return location.isPermitted();
  },
  locate: () => new Promise((resolve) => phone().location === "allowed" && resolve(PLACES[phone().place])),
  watchHeading,
};

export const phoneServices = () => {
  let showing: ReturnType<typeof setTimeout>;
  const screenTime = inMemoryScreenTime({
    now: clock.now,
    zone: () => PLACES[phone().place].zone,
    isInBackground: () => presence() === "background",
    askAccess: () =>
      askPermission(say("Allow Mawqut to use Screen Time?", "السماح لموقوت بالوصول إلى مدة استخدام الجهاز؟")),
    askApps: (chosen, _, text) => askApps(chosen, text),
    initial: phone().screenTime,
    // Later, because looking at a shield can deliver callbacks while React draws, and a tap should not wait for the panel.
    onChange: (state) => {
      clearTimeout(showing);
      showing = setTimeout(() => changePhone({ screenTime: state }));
    },
  });
  clock.everySecond(deliverDue);
  deliverWarnings(screenTime);

  const services: Services = {
    screenTime: {
      ...screenTime.service,
      lift: async (...args) => {
        // The mark lets `npm run bench` see when the call came.
        performance.mark("lift");
        await screenTime.service.lift(...args);
        // iOS never answers within the tap that asked.
        await new Promise((answer) => setTimeout(answer));
      },
    },
    purchases,
    reminders,
    alarms,
    widgets: { replaceTimeline: (widgets) => changePhone({ widgets }) },
    links,
    storage,
    files,
    // iOS suspends an app in the background.
    clock: { ...clock, everySecond: (listener) => clock.everySecond(() => presence() !== "background" && listener()) },
    device,
    location,
    haptics: { tap: () => count("tapHaptics"), success: () => count("successHaptics") },
    layout: {
      isRtl: phone().isRtl,
      mirrorsControls: false,
      slidersRunRtl: () => false,
      setDirection: (isRtl) => isRtl !== phone().isRtl && changePhone({ isRtl }).then(() => window.location.reload()),
    },
    TimePicker,
  };
  return { services, screenTime };
};

export type Pretend = ReturnType<typeof phoneServices>;

/*
Gathers the pretend phone's parts into the services that the app takes.
*/
