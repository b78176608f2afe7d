import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const UsagePage = () => <Page title={useWording().t("usage.title")}>{null}</Page>;

export default UsagePage;
