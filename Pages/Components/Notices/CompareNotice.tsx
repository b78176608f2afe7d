import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectReasonToCompare } from "../../../Redux/selectors/place";
import { settingsChanged } from "../../../Redux/slices/settings";
import { useWording } from "../hooks/appContext";
import { useRoutes } from "../Shell/routes";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const CompareNotice = () => {
  const dispatch = useAppDispatch();
  const { navigate } = useRoutes();
  const { t } = useWording();
  const place = useAppSelector(({ settings }) => settings.place);
  const reason = useAppSelector(selectReasonToCompare);
  if (!place || !reason) return null;

  return (
    <Notice icon="mosque" title={t("prayerTimes.compare")} text={t(`prayerTimes.${reason}`)}>
      <Button
        kind="quiet"
        label={t("prayerTimes.theyMatch")}
        onPress={() => dispatch(settingsChanged({ place: { ...place, isCompared: true } }))}
      />
      <Button compact kind="plain" label={t("prayerTimes.compareNow")} onPress={() => navigate("MatchMosque")} />
    </Notice>
  );
};

export default CompareNotice;

/*
Invites a comparison where mosques disagree, or where we have checked no timetable.
*/
