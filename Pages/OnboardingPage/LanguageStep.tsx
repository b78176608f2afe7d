import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { common, onboarding, settings } from "../../Language/strings";
import { LANGUAGES } from "../../Language/wording";
import { useAppDispatch } from "../../Redux/hooks";
import { changeLanguage } from "../../Redux/thunks/data";
import { SPACE } from "../../Theme";
import RestoreBackupButton from "../Components/Backup/RestoreBackupButton";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import Sheet from "../Components/Ui/Sheet";
import ShieldPicture from "./ShieldPicture";
import type { StepProps } from "./step";

const LanguageStep = ({ onDone }: Pick<StepProps, "onDone">) => {
  const dispatch = useAppDispatch();
  const { base } = usePalette();
  const { language: current } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: base, paddingTop: top }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.welcome}>
        <Line style={styles.names}>
          {LANGUAGES.map((language) => (
            <Label key={language} role="heading" kind="title" accessibilityLanguage={language}>
              {common[language].appName}
            </Label>
          ))}
        </Line>
        <ShieldPicture />
        <View style={styles.promises}>
          {[current, ...LANGUAGES.filter((language) => language !== current)].map((language, index) => (
            <Label
              key={language}
              typed
              centered
              kind={index ? "small" : "strong"}
              tone={index ? "soft" : "text"}
              accessibilityLanguage={language}
            >
              {onboarding[language].promise}
            </Label>
          ))}
        </View>
      </ScrollView>
      <Sheet style={[styles.choices, { paddingBottom: bottom + SPACE.s }]}>
        <Line>
          {LANGUAGES.map((language) => (
            <Button
              key={language}
              kind={language === current ? "main" : "outline"}
              accessibilityLanguage={language}
              label={settings[language][language]}
              onPress={() => dispatch(changeLanguage(language)).then(onDone)}
              style={styles.language}
            />
          ))}
        </Line>
        <RestoreBackupButton />
      </Sheet>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  welcome: { flexGrow: 1, alignItems: "center", justifyContent: "space-evenly", gap: SPACE.l, padding: SPACE.xl },
  names: { gap: SPACE.l },
  promises: { gap: SPACE.s, maxWidth: "100%" },
  choices: { flexGrow: 0, gap: SPACE.xs, padding: SPACE.xl },
  language: { flexGrow: 1, minWidth: "45%" },
});

export default LanguageStep;

/*
The first screen: what Mawqut does, in both languages at once.
*/
