import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { Location } from "../services";

export const location: Location = {
  isPermitted: async () => (await getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,
  locate: async () => {
    const { latitude, longitude } = (await getCurrentPositionAsync({ accuracy: Accuracy.Low })).coords;
    return { latitude, longitude };
  },
};

/*
One fix to the nearest kilometre, which comes quickly and moves a prayer time by a few seconds.
*/
