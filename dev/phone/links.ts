import { heldEvent } from "../../Services/heldEvent";
import type { Links } from "../../Services/links";
import { changePhone } from "./state";

const opened = heldEvent<string>();

/** As on an iPhone, the link comes before the app is active. */
export const openLink = (url: string) => {
  opened.send(url);
  void changePhone({ front: "mawqut", isLocked: false });
};

export const links: Links = { onOpened: opened.listen };

/*
Links from the pretend phone's widgets and its controls.
*/
