import { View } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectPastKhatmas } from "../../Redux/selectors/khatma";
import { dayAt } from "../../Timekeeping/zone";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Label from "../Components/Ui/Label";
import Row from "../Components/Ui/Row";

interface PastKhatmasDialogProps {
  onClose: () => void;
}

const PastKhatmasDialog = ({ onClose }: PastKhatmasDialogProps) => {
  const { t, date } = useWording();
  const past = useAppSelector(selectPastKhatmas);
  const zone = useAppSelector(({ clock }) => clock.zone);
  const dateOf = (at: number) => date(dayAt(zone, at), "full");
  return (
    <Dialog title={t("khatma.past")} onClose={onClose}>
      <View>
        {past.map(({ number, startedAt, finishedAt }) => (
          <Row
            key={`${number}:${startedAt}`}
            filled
            star={number}
            title={t("khatma.title", { number })}
            detail={t("khatma.period", { first: dateOf(startedAt), last: dateOf(finishedAt) })}
          />
        ))}
        {!past.length && <Label centered>{t("khatma.noPast")}</Label>}
      </View>
      <Button kind="plain" label={t("common.close")} onPress={onClose} />
    </Dialog>
  );
};

export default PastKhatmasDialog;

/*
The finished khatmas, newest first.
*/
