import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export const useAnnouncement = (text: string | false | null | undefined) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

/*
Has VoiceOver say the text when it appears.
*/
