import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  watchHeadingAsync,
} from "expo-location";

import type { Location } from "../services";

/** The library's best grade: iOS puts the error at 20° or less. */
const CALIBRATED = 3;

export const location: Location = {
  isPermitted: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  locate: async () => {
    const { latitude, longitude } = (await getCurrentPositionAsync({ accuracy: Accuracy.Low })).coords;
    return { latitude, longitude };
  },
  watchHeading: (listener) => {
    const fail = () => listener(null);
    const watching = watchHeadingAsync(
      // A negative heading means that iOS cannot tell true north from magnetic north.
      ({ trueHeading, accuracy }) =>
        listener(trueHeading < 0 ? null : { degrees: trueHeading, isPoor: accuracy < CALIBRATED }),
      fail,
    ).catch(fail);
    return () => void watching.then((subscription) => subscription?.remove());
  },
};

/*
One fix to the nearest kilometre, which comes quickly and moves a prayer time by a few seconds; and the compass.
*/
