import type { Reference } from "../../../Content/Quran/pages";

export interface LeafProps {
  page: number;
  /** The ayah that is picked out, if it is on this page. */
  picked?: Reference;
  /** A tap on the paper. */
  onTap: () => void;
  onPick: (ayah: Reference) => void;
}

/*
What each view of a page is given.
*/
