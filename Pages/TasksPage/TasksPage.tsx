import { useWording } from "../Components/hooks";
import Page from "../Components/Page";

const TasksPage = () => <Page title={useWording().t("tasks.title")}>{null}</Page>;

export default TasksPage;
