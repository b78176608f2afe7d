import { useAppDispatch } from "../../Redux/hooks";
import { announcePlace } from "../Components/announcePlace";
import { useWording } from "../Components/hooks";
import Page from "../Components/Page";
import PlaceChooser from "../Components/PlaceChooser";
import type { PageProps } from "../Components/routes";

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
