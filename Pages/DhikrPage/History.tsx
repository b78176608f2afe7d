import { FlatList } from "react-native";

import { useAppSelector } from "../../Redux/hooks";
import { selectDhikrHistory } from "../../Redux/selectors/dhikr";
import { DHIKR_LIMITS } from "../../Worship/dhikr";
import { useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import Hint from "../Components/Ui/Hint";
import { sheetContent } from "../Components/Ui/Sheet";
import HistoryDay from "./HistoryDay";

interface HistoryProps {
  onStart: () => void;
}

const History = ({ onStart }: HistoryProps) => {
  const { t } = useWording();
  const days = useAppSelector(selectDhikrHistory);
  return (
    <FlatList
      tabIndex={0}
      data={days}
      keyExtractor={({ day }) => day}
      renderItem={({ item }) => <HistoryDay {...item} />}
      initialNumToRender={7}
      contentContainerStyle={sheetContent}
      ListEmptyComponent={
        <Hero icon="dots-circle" title={t("dhikr.noHistory")} text={t("dhikr.noHistoryText")}>
          <Button label={t("dhikr.start")} onPress={onStart} />
        </Hero>
      }
      ListFooterComponent={<Hint centered>{t("dhikr.kept", { days: DHIKR_LIMITS.days })}</Hint>}
    />
  );
};

export default History;

/*
The recorded days of dhikr, newest first.
*/
