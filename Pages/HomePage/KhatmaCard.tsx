import { StyleSheet } from "react-native";

import { PAGE_COUNT } from "../../Content/Quran/pages";
import { useAppSelector } from "../../Redux/hooks";
import { selectPagesRead } from "../../Redux/selectors/khatma";
import { useWording } from "../Components/hooks/appContext";
import { usePortion } from "../Components/Mushaf/usePortion";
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
  const { title, note } = usePortion();
  return (
    <Card onPress={() => navigate("Quran")}>
      {!!note && (
        <Line spread>
          <Label kind="strong" style={styles.words}>
            {title}
          </Label>
          <Hint>{note}</Hint>
        </Line>
      )}
      <Line spread>
        <Label kind={note ? "small" : "strong"} tone={note ? "soft" : "text"}>
          {t("home.khatma")}
        </Label>
        <Hint>{read ? t("home.khatmaProgress", { read, total: PAGE_COUNT }) : t("home.khatmaEmpty")}</Hint>
      </Line>
      <ProgressBar share={read / PAGE_COUNT} />
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flexShrink: 1 } });

export default KhatmaCard;

/*
Today's portion, and how far the khatma has come.
*/
