import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectPagesRead } from "../../Redux/selectors/quran";
import { useWording } from "../Components/hooks/appContext";
import { useRoutes } from "../Components/Shell/routes";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import ProgressBar from "../Components/Ui/ProgressBar";

const KhatmaCard = () => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  const read = useAppSelector(selectPagesRead);
  return (
    <Card onPress={() => navigate("Quran")}>
      <Line spread>
        <Label kind="strong">{t("home.khatma")}</Label>
        <Hint>{read ? t("home.khatmaProgress", { read, total: PAGE_COUNT }) : t("home.khatmaEmpty")}</Hint>
      </Line>
      <ProgressBar share={read / PAGE_COUNT} />
    </Card>
  );
};

export default KhatmaCard;

/*
How far the khatma has come.
*/
