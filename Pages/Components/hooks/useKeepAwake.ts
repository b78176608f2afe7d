import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "./appContext";

export const useKeepAwake = () => {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepAwake(), [device]));
};

/*
Keeps the screen on while this route is showing.
*/
