import { createContext, useContext } from "react";

import type { LocalWording } from "../../../Redux/selectors/wording";
import type { Services } from "../../../Services/services";
import type { Palette } from "../../../Theme";

interface AppValues {
  services: Services;
  palette: Palette;
  wording: LocalWording;
  reducesMotion: boolean;
}

export const AppContext = createContext<AppValues | null>(null);

const useAppValues = () => {
  const values = useContext(AppContext);
  if (!values) throw new Error("This component needs <AppProvider> above it");
  return values;
};

export const useServices = () => useAppValues().services;
export const usePalette = () => useAppValues().palette;
export const useWording = () => useAppValues().wording;
export const useReducedMotion = () => useAppValues().reducesMotion;

/*
What any component may ask for: the services, the colours and the words.
*/
