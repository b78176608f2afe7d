import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const AdhkarPage = () => <Page title={useWording().t("adhkar.title")}>{null}</Page>;

export default AdhkarPage;
