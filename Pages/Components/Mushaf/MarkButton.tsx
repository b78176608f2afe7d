import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { ayatOnPage } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectArePagesFirm } from "../../../Redux/selectors/quran";
import { selectPagesToMark } from "../../../Redux/selectors/quranPositions";
import { followTimeInFront } from "../../../Redux/thunks/quran";
import { SPACE } from "../../../Theme";
import { SECOND } from "../../../Timekeeping/days";
import { timeToRecite } from "../../../Worship/khatmaPace";
import { useServices, useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import { listedPages } from "./listedPages";
import type { Leafing } from "./useLeafing";

/** Gives the seconds for which a page must still show under a Firm block. Only a rule's own surah has to be recited. */
const useSecondsToRecite = (page: number, surah?: number) => {
  const dispatch = useAppDispatch();
  const isFirm = useAppSelector(selectArePagesFirm);
  const [shownFor, setShownFor] = useState<Record<number, number>>({});
  useFocusEffect(
    useCallback(() => {
      const add = (passed: number) => setShownFor((all) => ({ ...all, [page]: (all[page] ?? 0) + passed }));
      if (isFirm) return dispatch(followTimeInFront(add));
    }, [dispatch, isFirm, page]),
  );
  return (each: number) => {
    if (!isFirm) return 0;
    const own = ayatOnPage(each).filter((ayah) => ayah.surah === surah);
    return Math.max(0, Math.ceil((timeToRecite(own.length ? own : ayatOnPage(each)) - (shownFor[each] ?? 0)) / SECOND));
  };
};

const MarkButton = ({ track, page, since, surah, log }: Leafing) => {
  const wording = useWording();
  const { t } = wording;
  const { haptics } = useServices();
  const secondsFor = useSecondsToRecite(page, surah);
  const unmarked = useAppSelector((state) => selectPagesToMark(state, track, page, since), shallowEqual);
  const recited = unmarked.filter((each) => !secondsFor(each));
  const [pages, seconds] = recited.length ? [recited, 0] : [[page], secondsFor(page)];
  const label = pages.every((each) => each === page)
    ? t("quran.markRead")
    : t("quran.markListed", { listed: listedPages(pages, wording) });
  const mark = () => {
    haptics.tap();
    log(pages);
  };
  return (
    <Button
      compact
      label={seconds ? t("quran.reciting", { seconds }) : label}
      disabled={seconds > 0}
      onPress={mark}
      style={styles.mark}
    />
  );
};

const styles = StyleSheet.create({ mark: { flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: 0 } });

export default MarkButton;

/*
Marks the page read, with those just turned past, and goes on to the next.
*/
