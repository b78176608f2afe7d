import { Linking } from "react-native";
import Restart from "react-native-restart";

import { heldEvent } from "../heldEvent";
import type { Links } from "../links";

const opened = heldEvent<string>();

export const links: Links = { onOpened: opened.listen };

/** Call it as the bundle loads: after a start for background refresh, a link comes as an event before any screen. */
export const listenForLinks = async (): Promise<void> => {
  Linking.addEventListener("url", ({ url }) => opened.send(url));
  const launchedBy = await Linking.getInitialURL();
  // A restart for a change of direction keeps the link that launched the app.
  if (launchedBy && !(await Restart.getReason())) opened.send(launchedBy);
};

/*
Links, from React Native.
*/
