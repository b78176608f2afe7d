import { RETURN_APPS } from "../../Blocking/returnApps";
import { apps } from "../../Language/strings";
import { phone } from "./state";

export const APP_IDS = [...RETURN_APPS, "messages", "phone"] as const;
export type AppId = (typeof APP_IDS)[number];

/** One app that a rule can lead back to is missing, to show what happens then. */
export const INSTALLED = APP_IDS.filter((id) => id !== "snapchat");

export const APP_NAMES = {
  en: { ...apps.en, messages: "Messages", phone: "Phone", mawqut: "Mawqut" },
  ar: { ...apps.ar, messages: "الرسائل", phone: "الهاتف", mawqut: "موقوت" },
};

/** The pretend system speaks the app's language. */
export const say = <Words>(en: Words, ar: Words): Words => (phone().isRtl ? ar : en);

export const appName = (id: AppId | "mawqut") => say<Record<typeof id, string>>(APP_NAMES.en, APP_NAMES.ar)[id];

/*
The apps on the pretend phone.
*/
