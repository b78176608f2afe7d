import { StyleSheet, View } from "react-native";

import { loadWordSearch } from "../../../Content/Quran/search";
import { RADIUS, SPACE, TARGET } from "../../../Theme";
import Input from "../Forms/Input";
import { useWording } from "../hooks/appContext";
import Icon from "../Ui/Icon";
import IconButton from "../Ui/IconButton";

interface SearchFieldProps {
  value: string;
  onChange: (typed: string) => void;
}

const SearchField = ({ value, onChange }: SearchFieldProps) => {
  const { t } = useWording();
  return (
    <View style={styles.field}>
      <Input
        label={t("quran.search")}
        placeholder={t("quran.searchHint")}
        value={value}
        onChangeText={onChange}
        // Results show its failure, if it lasts.
        onFocus={() => loadWordSearch().catch(() => {})}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        style={[styles.input, !!value && styles.filled]}
      />
      <View style={styles.lens}>
        <Icon name="magnify" tone="soft" />
      </View>
      {!!value && (
        <IconButton icon="close" label={t("quran.clearSearch")} onPress={() => onChange("")} style={styles.clear} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { justifyContent: "center" },
  input: { borderWidth: 0, borderRadius: RADIUS.pill, paddingStart: TARGET },
  filled: { paddingEnd: TARGET },
  lens: { position: "absolute", start: SPACE.m, pointerEvents: "none" },
  clear: { position: "absolute", end: 0 },
});

export default SearchField;

/*
The box for a surah, a number or any words. The search is got ready as soon as it has the focus.
*/
