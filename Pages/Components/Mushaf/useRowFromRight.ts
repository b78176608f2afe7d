import { useServices } from "../hooks/appContext";

export const useRowFromRight = () => ({ flexDirection: useServices().layout.isRtl ? "row" : "row-reverse" }) as const;

/*
The mushaf runs from the right in either language.
*/
