import { useAppDispatch } from "../../Redux/hooks";
import { useWording } from "../Components/hooks/appContext";
import { announcePlace } from "../Components/Place/announcePlace";
import PlaceChooser from "../Components/Place/PlaceChooser";
import Page from "../Components/Shell/Page";
import type { PageProps } from "../Components/Shell/routes";

const LocationPage = ({ navigation }: PageProps<"Location">) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const finish = () => {
    if (navigation.isFocused()) navigation.goBack();
    dispatch(announcePlace());
  };
  return (
    <Page title={t("place.title")} onBack={navigation.goBack}>
      <PlaceChooser onChosen={finish} />
    </Page>
  );
};

export default LocationPage;

/*
Changes the place that prayer times are for.
*/
