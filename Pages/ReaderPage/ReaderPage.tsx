import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const ReaderPage = () => <Page title={useWording().t("quran.title")}>{null}</Page>;

export default ReaderPage;
