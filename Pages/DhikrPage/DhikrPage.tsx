import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const DhikrPage = () => <Page title={useWording().t("dhikr.title")}>{null}</Page>;

export default DhikrPage;
