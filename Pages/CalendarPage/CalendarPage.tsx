import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const CalendarPage = () => <Page title={useWording().t("calendar.title")}>{null}</Page>;

export default CalendarPage;
