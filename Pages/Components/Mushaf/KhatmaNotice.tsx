import { StyleSheet, View } from "react-native";

import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { selectIsKhatmaComplete } from "../../../Redux/selectors/quran";
import { startNewKhatma } from "../../../Redux/thunks/quran";
import { SPACE } from "../../../Theme";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const KhatmaNotice = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  return (
    useAppSelector(selectIsKhatmaComplete) && (
      <View style={styles.notice}>
        <Notice icon="check-circle-outline" title={t("khatma.complete")}>
          <Button compact label={t("khatma.startNew")} onPress={() => dispatch(startNewKhatma())} />
        </Notice>
      </View>
    )
  );
};

const styles = StyleSheet.create({ notice: { paddingVertical: SPACE.s } });

export default KhatmaNotice;

/*
Offers the next khatma inside the reader, so that the pages read from here on go into it.
*/
