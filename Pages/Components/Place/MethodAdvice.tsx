import { useAppSelector } from "../../../Redux/hooks";
import { selectTrust } from "../../../Redux/selectors/place";
import { useWording } from "../hooks/appContext";
import Hint from "../Ui/Hint";

const MethodAdvice = () => {
  const { t } = useWording();
  const trust = useAppSelector(selectTrust);
  return trust && <Hint centered>{t(`prayerTimes.${trust}`)}</Hint>;
};

export default MethodAdvice;

/*
Says whether the suggested method was checked against the country's timetables.
*/
