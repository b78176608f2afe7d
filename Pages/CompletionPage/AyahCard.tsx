import { StyleSheet } from "react-native";

import { surahName } from "../../Content/Quran/divisions";
import { prayerAyah } from "../../Content/Quran/prayerAyat";
import { drawn } from "../../Content/Quran/script";
import { DAY, utcMidnightOf } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import type { DuePrayer } from "../../Worship/prayers";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Scripture from "../Components/Mushaf/Scripture";
import Card from "../Components/Ui/Card";
import Hint from "../Components/Ui/Hint";
import Label from "../Components/Ui/Label";

const AyahCard = ({ date, prayer }: Omit<DuePrayer, "dueAt">) => {
  const { t, language } = useWording();
  const color = usePalette().text;
  const { surah, ayah, text, english } = prayerAyah(
    (utcMidnightOf(date) / DAY) * PRAYERS.length + PRAYERS.indexOf(prayer),
  );
  return (
    <Card>
      <Scripture style={[styles.ayah, { color }]}>{drawn(text)}</Scripture>
      {language === "en" && (
        <Label kind="small" centered>
          {english}
        </Label>
      )}
      <Hint centered>{t("quran.reference", { name: surahName(surah, language), ayah })}</Hint>
    </Card>
  );
};

const styles = StyleSheet.create({ ayah: { fontSize: 21, lineHeight: 52 } });

export default AyahCard;

/*
An ayah about prayer, a different one from each prayer to the next.
*/
