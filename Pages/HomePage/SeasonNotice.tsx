import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectMoonQuestion } from "../../Redux/selectors/place";
import { selectEid, selectIsRamadanNear, selectRamadanYear } from "../../Redux/selectors/ramadan";
import { ramadanAnswered } from "../../Redux/slices/ramadan";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";

const SeasonNotice = () => {
  const dispatch = useAppDispatch();
  const { navigate } = useRoutes();
  const { t } = useWording();
  const eid = useAppSelector((state) => !selectMoonQuestion(state) && selectEid(state));
  const year = useAppSelector(selectRamadanYear);
  const isOffered = useAppSelector((state) => state.ramadan.answeredFor !== year && selectIsRamadanNear(state));
  if (eid) return <Notice icon="star-crescent" title={t(`ramadan.${eid}`)} text={t("ramadan.eidText")} />;
  return (
    isOffered && (
      <Notice icon="star-crescent" title={t("ramadan.offer")} text={t("ramadan.offerText")}>
        <Button
          kind="quiet"
          compact
          label={t("common.notNow")}
          onPress={() => dispatch(ramadanAnswered({ year, minutes: null }))}
        />
        <Button kind="outline" compact label={t("ramadan.setUp")} onPress={() => navigate("Ramadan")} />
      </Notice>
    )
  );
};

export default SeasonNotice;

/*
Offers Ramadan's set-up from a week before, until it is answered, and greets on each Eid.
*/
