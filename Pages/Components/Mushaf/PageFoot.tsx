import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { juzOfPage, quarterOnPage } from "../../../Content/Quran/divisions";
import { ayatOnPage } from "../../../Content/Quran/pages";
import { useAppSelector } from "../../../Redux/hooks";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Label from "../Ui/Label";

interface PageFootProps {
  page: number;
}

export const FOOT_HEIGHT = 26;

const PageFoot = ({ page }: PageFootProps) => {
  const { t, joined } = useWording();
  const isRead = useAppSelector(({ khatma }) => page in khatma.pages);
  const quarter = quarterOnPage(page);
  const hasSajda = ayatOnPage(page).some(({ text }) => text.includes("\u06E9"));
  return (
    <View accessible style={styles.foot}>
      <Label tone="softInk" allowFontScaling={false} style={styles.words}>
        {joined(t("quran.juz", { juz: juzOfPage(page) }), t("quran.page", { page }), isRead && t("quran.isRead"))}
      </Label>
      <Label tone="ornament" allowFontScaling={false} style={styles.words}>
        {joined(quarter && t(`quran.quarter${quarter.quarter}`, { hizb: quarter.hizb }), hasSajda && t("quran.sajda"))}
      </Label>
    </View>
  );
};

const styles = StyleSheet.create({
  foot: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    height: FOOT_HEIGHT,
    paddingHorizontal: SPACE.m,
  },
  words: { fontSize: 12, lineHeight: 19 },
});

export default memo(PageFoot);

/*
What the print has in its margins: juz, page, a hizb's quarter and a sajda.
*/
