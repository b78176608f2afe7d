import type { Palette } from "../../../Theme";
import { usePalette } from "./appContext";

export const usePaper: () => Pick<Palette, "paper" | "ink" | "softInk" | "ornament"> = usePalette;

/*
The only colours that belong on paper.
*/
