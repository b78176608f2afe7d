import type { StyleProp, ViewStyle } from "react-native";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectMarkableAt, selectPutOffFor } from "../../../Redux/selectors/prayers";
import { markPrayers } from "../../../Redux/thunks/prayers";
import type { DuePrayer } from "../../../Worship/prayers";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";

interface PrayedButtonProps {
  due: DuePrayer;
  style?: StyleProp<ViewStyle>;
}

const PrayedButton = ({ due, style }: PrayedButtonProps) => {
  const dispatch = useAppDispatch();
  const { t, time } = useWording();
  const from = useAppSelector((state) => selectMarkableAt(state, due));
  const isEarly = useAppSelector(({ clock }) => clock.now < from);
  const putOff = useAppSelector((state) => selectPutOffFor(state, due)?.prayer);
  const label = putOff
    ? t("completion.prayedBoth", { first: t(`worship.${putOff}`), second: t(`worship.${due.prayer}`) })
    : t("completion.prayed");
  return (
    <Button
      label={isEarly && from > due.dueAt ? t("completion.prayedFrom", { label, time: time(from) }) : label}
      disabled={isEarly}
      style={style}
      onPress={() => dispatch(markPrayers([due]))}
    />
  );
};

export default PrayedButton;

/*
"I prayed", for a prayer and any that was put off to be combined with it.
*/
