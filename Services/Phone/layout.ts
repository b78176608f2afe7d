import { I18nManager } from "react-native";
import Restart from "react-native-restart";

import { getLocales } from "expo-localization";

import { LANGUAGES } from "../../Language/wording";
import type { Layout } from "../services";

/** iOS gives an app the first of the user's languages that it has. */
export const isPhoneRtl = (): boolean =>
  getLocales().find(({ languageCode }) => LANGUAGES.some((ours) => ours === languageCode))?.languageCode === "ar";

export const layout: Layout = {
  isRtl: I18nManager.isRTL,
  mirrorsControls: true,
  slidersRunRtl: isPhoneRtl,
  setDirection: (rtl) => {
    // English on an Arabic phone needs the first, and Arabic on an English phone the second.
    I18nManager.allowRTL(rtl);
    I18nManager.forceRTL(rtl);
    if (rtl !== layout.isRtl) Restart.restart("direction");
  },
};

/*
The layout's direction, which React Native reads once as it starts.
*/
