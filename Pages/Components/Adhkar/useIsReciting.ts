import { useEffect, useState } from "react";

import type { AdhkarItem } from "../../../Content/Adhkar/adhkar";
import { passageAt } from "../../../Content/Adhkar/passage";
import { useAppSelector } from "../../../Redux/hooks";
import { selectIsPaced } from "../../../Redux/selectors/adhkar";
import { timeToRecite } from "../../../Worship/khatmaPace";

const arabicOf = (item: AdhkarItem) => ("quran" in item ? passageAt(item.quran).ayat : [{ text: item.textAr }]);

export const useIsReciting = (item: AdhkarItem | undefined, counted: number): boolean => {
  const isPaced = useAppSelector((state) => !!item && selectIsPaced(state, item.period));
  const wait = item && isPaced && counted < item.repeat ? timeToRecite(arabicOf(item)) : 0;
  const turn = `${item?.id} ${counted}`;
  const [recited, setRecited] = useState<string>();

  useEffect(() => {
    if (!wait) return;
    const timer = setTimeout(() => setRecited(turn), wait);
    return () => clearTimeout(timer);
  }, [turn, wait]);

  return wait > 0 && recited !== turn;
};

/*
Under a Firm block, whether the open item has not yet been on screen for long enough to be said once more.
*/
