import { useFocusEffect } from "@react-navigation/native";
import { createContext, useCallback, useContext, useEffect, useRef, useState } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import type { LocalWording } from "../../Redux/selectors/wording";
import type { Services } from "../../Services/services";
import { PAPERS, type Palette } from "../../Theme";

interface Surroundings {
  services: Services;
  palette: Palette;
  wording: LocalWording;
  reducesMotion: boolean;
}

export const SurroundingsContext = createContext<Surroundings | null>(null);

/** False on a screen that another one covers. */
export const InFrontContext = createContext(true);

const useSurroundings = () => {
  const surroundings = useContext(SurroundingsContext);
  if (!surroundings) throw new Error("This component needs <Surroundings> above it");
  return surroundings;
};

export const useServices = () => useSurroundings().services;
export const usePalette = () => useSurroundings().palette;
export const useWording = () => useSurroundings().wording;
export const useReducedMotion = () => useSurroundings().reducesMotion;
export const useToday = () => useAppSelector(({ clock }) => clock.today);

/** What scripture sits on, and the colour of its headings and ornaments. */
export const usePaper = () => {
  const { base, accent } = usePalette();
  return useColorScheme() === "dark" ? { ...PAPERS.dark, ornament: accent } : { ...PAPERS.light, ornament: base };
};

/** True where the layout runs right to left and the platform leaves the mirroring of controls to us. */
export const useOwnMirroring = () => {
  const { isRtl, mirrorsControls } = useServices().layout;
  return isRtl && !mirrorsControls;
};

/** Keeps the screen on while this route is showing. */
export const useKeepAwake = () => {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
};

/** Has VoiceOver say the text when it appears. */
export const useAnnouncement = (text: string | false | null | undefined) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

/** For a slow answer that should be dropped if the user has moved on. */
export const useIsMounted = () => {
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return () => isMounted.current;
};

/** Runs one piece of work at a time, so that a double tap acts once, and notes whether it rejected. */
export const useAttempt = () => {
  const [status, setStatus] = useState<"idle" | "busy" | "done" | "failed">("idle");
  const isRunning = useRef(false);
  const attempt = async (work: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus("busy");
    const [{ status: outcome }] = await Promise.allSettled([work()]);
    isRunning.current = false;
    setStatus(outcome === "fulfilled" ? "done" : "failed");
  };
  return [status, attempt] as const;
};

/*
What any component may ask for: the services, the colours and the words.
*/
