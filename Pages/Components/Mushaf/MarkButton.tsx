import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";

import { ayatOnPage } from "../../../Content/Quran/pages";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectArePagesFirm } from "../../../Redux/selectors/quran";
import { followTimeInFront } from "../../../Redux/thunks/quran";
import { SPACE } from "../../../Theme";
import { SECOND } from "../../../Timekeeping/days";
import { timeToRecite } from "../../../Worship/khatmaPace";
import { useServices, useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import type { Leafing } from "./useLeafing";

/** Under a Firm block, the seconds for which the page must still show. Only a rule's own surah has to be recited. */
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
  if (!isFirm) return 0;
  const own = ayatOnPage(page).filter((ayah) => ayah.surah === surah);
  return Math.max(0, Math.ceil((timeToRecite(own.length ? own : ayatOnPage(page)) - (shownFor[page] ?? 0)) / SECOND));
};

const MarkButton = ({ page, surah, log }: Leafing) => {
  const { t } = useWording();
  const { haptics } = useServices();
  const seconds = useSecondsToRecite(page, surah);
  const mark = () => {
    haptics.tap();
    log([page]);
  };
  return (
    <Button
      compact
      label={seconds ? t("quran.reciting", { seconds }) : t("quran.markRead")}
      disabled={seconds > 0}
      onPress={mark}
      style={styles.mark}
    />
  );
};

const styles = StyleSheet.create({ mark: { flex: 1, paddingHorizontal: SPACE.xs, paddingVertical: 0 } });

export default MarkButton;

/*
Marks the page read and goes on to the next.
*/
