import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectHasTravelled } from "../../../Redux/selectors/travel";
import { choosePlace } from "../../../Redux/thunks/place";
import { findPlace, keepPlace } from "../../../Redux/thunks/travel";
import { useWording } from "../hooks/appContext";
import { useAttempt } from "../hooks/useAttempt";
import { announcePlace } from "../Place/announcePlace";
import { useRoutes } from "../Shell/routes";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const PlaceNotice = () => {
  const dispatch = useAppDispatch();
  const { navigate } = useRoutes();
  const { t } = useWording();
  const place = useAppSelector(({ settings }) => settings.place);
  const hasTravelled = useAppSelector(selectHasTravelled);
  const [status, attempt] = useAttempt();

  const update = async () => {
    const found = await dispatch(findPlace()).catch(() => null);
    if (!found) return navigate("Location");
    await dispatch(choosePlace(found));
    dispatch(announcePlace());
  };

  if (!place) {
    return (
      <Notice icon="map-marker-outline" title={t("place.missing")} text={t("place.missingText")}>
        <Button compact kind="outline" label={t("place.choose")} onPress={() => navigate("Location")} />
      </Notice>
    );
  }
  return (
    hasTravelled && (
      <Notice icon="airplane" title={t("place.travelled")} text={t("place.travelledText", { city: place.cityName })}>
        <Button kind="quiet" label={t("place.keep")} onPress={() => dispatch(keepPlace())} />
        <Button
          compact
          kind="outline"
          label={t("place.update")}
          busy={status === "busy"}
          onPress={() => attempt(update)}
        />
      </Notice>
    )
  );
};

export default PlaceNotice;

/*
Asks for a place when there is none, and offers to update it after a journey.
*/
