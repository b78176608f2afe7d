import type { ViewStyle } from "react-native";

import { usePalette } from "./appContext";

/** Gives the style of a choice. One that is not chosen has the idle colour, or none. */
export const useChosenLook = () => {
  const { deep, text } = usePalette();
  return (isChosen: boolean, idle?: string): ViewStyle => ({
    borderWidth: 1,
    borderColor: isChosen ? text : "transparent",
    backgroundColor: isChosen ? deep : idle,
  });
};

/*
What is merely chosen is dark with a white outline, which leaves the accent to the main action and to what is done.
*/
