import { endOfPause } from "../../../Blocking/pause";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectPause } from "../../../Redux/selectors/rules";
import { selectLocalTimes } from "../../../Redux/selectors/timetable";
import { pauseChanged } from "../../../Redux/slices/rules";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const PauseNotice = () => {
  const dispatch = useAppDispatch();
  const { t, moment, list } = useWording();
  const pause = useAppSelector(selectPause);
  const local = useAppSelector(selectLocalTimes);
  if (!pause) return null;
  const text = pause.endsOn ? t("pause.until", { moment: moment(endOfPause(pause, local)) }) : t("pause.open");
  return (
    <Notice
      icon="pause-circle-outline"
      title={t("pause.paused", { what: list(pause.holds.map((each) => t(`pause.${each}`))) })}
      text={text}
    >
      <Button kind="outline" compact label={t("pause.resume")} onPress={() => dispatch(pauseChanged(null))} />
    </Notice>
  );
};

export default PauseNotice;

/*
Shows a pause while it lasts, with Resume.
*/
