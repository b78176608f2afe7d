import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectPause } from "../../../Redux/selectors/rules";
import { pauseChanged } from "../../../Redux/slices/rules";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const PauseNotice = () => {
  const dispatch = useAppDispatch();
  const { t, moment } = useWording();
  const pause = useAppSelector(selectPause);
  if (!pause) return null;

  const text = pause.until ? t("pause.until", { moment: moment(pause.until) }) : t("pause.open");
  return (
    <Notice icon="pause-circle-outline" title={t(`pause.${pause.scope}Paused`)} text={text}>
      <Button compact label={t("pause.resume")} onPress={() => dispatch(pauseChanged(null))} />
    </Notice>
  );
};

export default PauseNotice;

/*
Shows a pause while it lasts, with Resume.
*/
