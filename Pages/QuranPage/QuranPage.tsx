import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const QuranPage = () => <Page title={useWording().t("khatma.title")}>{null}</Page>;

export default QuranPage;
