import { useAppSelector } from "../../Redux/hooks";
import { KAABA, kilometresBetween, qiblaFrom } from "../../Timekeeping/globe";
import { useWording } from "../Components/hooks/appContext";
import PlaceNotice from "../Components/Notices/PlaceNotice";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";
import Notice from "../Components/Ui/Notice";
import Compass from "./Compass";

/** A city's centre, or a fix to the nearest kilometre, says little about the direction inside this distance. */
const CLOSE_KM = 15;

const QiblaPage = ({ navigation }: PageProps<"Qibla">) => {
  const { t, joined } = useWording();
  // Someone who keeps their home's times on a journey still prays from where they stand.
  const here = useAppSelector(({ travel, settings }) => travel.fix ?? settings.place);
  const hasFix = useAppSelector(({ travel }) => !!travel.fix);
  const from = useAppSelector(({ settings }) => !hasFix && settings.place?.cityName);
  const kilometres = here ? Math.round(kilometresBetween(here, KAABA)) : 0;

  return (
    <Page
      title={t("qibla.title")}
      subtitle={joined(from, kilometres > 0 && t("qibla.distance", { kilometres }))}
      onBack={navigation.goBack}
    >
      {!hasFix && <PlaceNotice />}
      {here && kilometres < CLOSE_KM && <Notice icon="mosque" title={t("qibla.close")} text={t("qibla.closeText")} />}
      {here && <Compass qibla={qiblaFrom(here)} />}
    </Page>
  );
};

export default QiblaPage;

/*
The direction of the Kaaba from where the phone is, or else from the saved place.
*/
