import { useState } from "react";

import type { Opening } from "../../../Redux/selectors/quranPositions";
import { useKeepAwake } from "../hooks/useKeepAwake";
import Contents from "./Contents";
import Reader, { type ReaderProps } from "./Reader";
import { useLeafing, type Open } from "./useLeafing";

interface MushafProps extends Omit<ReaderProps, "leafing" | "onGoTo"> {
  /** Only its first value counts. */
  opening: Opening;
}

const Mushaf = ({ opening, ...rest }: MushafProps) => {
  useKeepAwake();
  const leafing = useLeafing(opening);
  const [isChoosing, setIsChoosing] = useState(false);
  const open: Open = (chosen) => {
    leafing.open(chosen);
    setIsChoosing(false);
  };

  return isChoosing ? (
    <Contents onOpen={open} onBack={() => setIsChoosing(false)} />
  ) : (
    <Reader leafing={leafing} onGoTo={() => setIsChoosing(true)} {...rest} />
  );
};

export default Mushaf;

/*
The mushaf: its open page, or the way to another.
*/
