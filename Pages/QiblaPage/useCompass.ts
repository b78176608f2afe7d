import { useContext, useEffect, useState, useSyncExternalStore } from "react";

import type { Heading } from "../../Services/services";
import { turnBetween } from "../../Timekeeping/globe";
import { useServices } from "../Components/hooks/appContext";
import { InFrontContext } from "../Components/hooks/inFrontContext";

export type Reading = "waiting" | "needsLocation" | "noSensor" | (Heading & { isAligned: boolean });

// It takes a wider turn to leave the qibla than to find it, so that a trembling hand feels one haptic.
const [FOUND_WITHIN, LOST_BEYOND] = [3, 6];

export const useCompass = (qibla: number): Reading => {
  const { location, device, haptics } = useServices();
  const isInFront = useContext(InFrontContext);
  const isActive = useSyncExternalStore(device.onPresenceChange, device.presence) === "active";
  const [reading, setReading] = useState<Reading>("waiting");

  useEffect(() => {
    if (!isInFront || !isActive) return;
    let isAligned = false;
    return location.watchHeading((heading) => {
      const wasAligned = isAligned;
      const limit = wasAligned ? LOST_BEYOND : FOUND_WITHIN;
      isAligned = !!heading && !heading.isPoor && Math.abs(turnBetween(heading.degrees, qibla)) <= limit;
      if (isAligned && !wasAligned) haptics.success();
      if (heading) setReading({ ...heading, isAligned });
      else void location.isPermitted().then((isPermitted) => setReading(isPermitted ? "noSensor" : "needsLocation"));
    });
  }, [haptics, isActive, isInFront, location, qibla]);

  return reading;
};

/*
Follows the compass while the screen is in view, with a haptic on finding the qibla. Coming back from the system's
prompt or from Settings starts it afresh.
*/
