import type { Widgets } from "../widgets";
import { isPhoneRtl } from "./layout";

export const widgets: Widgets = {
  replaceTimeline: async (entries) => {
    const [{ createWidget }, { PrayerWidget }] = await Promise.all([
      import("expo-widgets"),
      import("../../Widgets/PrayerWidget"),
    ]);
    // iOS lays a widget out in the phone's direction, which can differ from the app's.
    const isLaidOutRtl = isPhoneRtl();
    createWidget("PrayerWidget", PrayerWidget).updateTimeline(
      entries.map(({ at, face }) => ({ date: new Date(at), props: { face, isReversed: face.isRtl !== isLaidOutRtl } })),
    );
  },
};

/*
Hands the layout and its timeline to expo-widgets, which loads only then.
*/
