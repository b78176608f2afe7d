import { colord } from "colord";

import { usePaper } from "../hooks/usePaper";

export const useHighlight = () => ({ backgroundColor: colord(usePaper().ornament).alpha(0.16).toRgbString() });

/*
The tint behind an ayah that is picked out.
*/
