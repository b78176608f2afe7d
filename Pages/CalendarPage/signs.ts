import type { Observance } from "../../Timekeeping/observances";
import type { IconName } from "../Components/Ui/Icon";

export const SIGNS: Record<Observance | "hasTasks", IconName> = {
  ramadan: "moon-waning-crescent",
  eidAlFitr: "star",
  arafah: "image-filter-hdr",
  eidAlAdha: "star",
  tashriq: "star-outline",
  ashura: "waves",
  whiteDays: "moon-full",
  hasTasks: "minus-thick",
};

/*
The sign of each marked day, in the grid and its key.
*/
