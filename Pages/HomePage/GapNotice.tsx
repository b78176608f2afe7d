import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { gapAcknowledged } from "../../Redux/slices/access";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";

const GapNotice = () => {
  const dispatch = useAppDispatch();
  const { t, moment } = useWording();
  const gap = useAppSelector(({ access }) => access.gap);
  if (!gap || gap.isTold) return null;
  return (
    <Notice
      icon="calendar-alert"
      title={t("access.ranOut")}
      text={t("access.ranOutText", { moment: moment(gap.from) })}
    >
      <Button kind="outline" compact label={t("common.ok")} onPress={() => dispatch(gapAcknowledged())} />
    </Notice>
  );
};

export default GapNotice;

/*
Says so, once, when blocking ran out while Mawqut was closed.
*/
