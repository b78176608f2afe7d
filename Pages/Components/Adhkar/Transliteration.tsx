import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { transliterationShown } from "../../../Redux/slices/adhkar";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Icon from "../Ui/Icon";
import Label from "../Ui/Label";
import Tap from "../Ui/Tap";

interface TransliterationProps {
  text: string;
  /** It shows until the user hides it. */
  isOffered: boolean;
}

const Transliteration = ({ text, isOffered }: TransliterationProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const isShown = useAppSelector(({ adhkar }) => adhkar.showsTransliteration) ?? isOffered;
  return (
    <View>
      <Tap aria-expanded={isShown} onPress={() => dispatch(transliterationShown(!isShown))} style={styles.opener}>
        <Label kind="small" tone="ornament" style={styles.name}>
          {t("adhkar.transliteration")}
        </Label>
        <Icon name={isShown ? "chevron-up" : "chevron-down"} size={18} tone="ornament" />
      </Tap>
      {isShown && (
        <>
          <Label kind="strong" tone="ink" centered>
            {text}
          </Label>
          <Label kind="caption" tone="softInk" centered>
            {t("adhkar.modelMade")}
          </Label>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  opener: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.xs },
  name: { flexShrink: 1 },
});

export default Transliteration;

/*
An item in Latin letters, for those who do not read Arabic yet. Opening or closing it holds for every item.
*/
