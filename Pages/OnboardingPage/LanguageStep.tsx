import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { common, onboarding, settings } from "../../Language/strings";
import { LANGUAGES } from "../../Language/wording";
import { useAppDispatch } from "../../Redux/hooks";
import { changeLanguage } from "../../Redux/thunks/data";
import { SPACE } from "../../Theme";
import RestoreBackupButton from "../Components/Backup/RestoreBackupButton";
import { usePalette } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Label from "../Components/Ui/Label";
import Sheet from "../Components/Ui/Sheet";
import StarBadge from "../Components/Ui/StarBadge";
import type { StepProps } from "./step";

const LanguageStep = ({ onDone }: Pick<StepProps, "onDone">) => {
  const dispatch = useAppDispatch();
  const { base } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: base, paddingTop: top }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.welcome}>
        <StarBadge holds="mosque" filled size={128} />
        {LANGUAGES.map((language) => (
          <View accessible key={language} accessibilityLanguage={language}>
            <Label role="heading" kind={language === "ar" ? "display" : "title"} centered>
              {common[language].appName}
            </Label>
            <Label tone="soft" centered>
              {onboarding[language].tagline}
            </Label>
          </View>
        ))}
      </ScrollView>
      <Sheet style={[styles.choices, { paddingBottom: bottom + SPACE.xxl }]}>
        {LANGUAGES.map((language) => (
          <Button
            key={language}
            accessibilityLanguage={language}
            label={settings[language][language]}
            onPress={() => dispatch(changeLanguage(language)).then(onDone)}
          />
        ))}
        <RestoreBackupButton />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACE.l, padding: SPACE.xl },
  choices: { flexGrow: 0, gap: SPACE.m, paddingHorizontal: SPACE.xl, paddingTop: SPACE.xxl },
});

export default LanguageStep;

/*
The first screen, in both languages at once.
*/
