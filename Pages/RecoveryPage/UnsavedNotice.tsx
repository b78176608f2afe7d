import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { writeFailureDismissed } from "../../Redux/slices/storage";
import { retryWrite } from "../../Redux/thunks/data";
import { SPACE } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import { useAnnouncement } from "../Components/hooks/useAnnouncement";
import Button from "../Components/Ui/Button";
import Notice from "../Components/Ui/Notice";

const UnsavedNotice = () => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const { deep } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const hasFailed = useAppSelector(({ storage }) => !!storage.unsaved);
  const isChangeLost = useAppSelector(({ storage }) => storage.isChangeLost);
  useAnnouncement(hasFailed && t("recovery.unsaved"));
  if (!hasFailed && !isChangeLost) return null;

  return (
    <View style={[styles.strip, { backgroundColor: deep, paddingBottom: bottom }]}>
      <Notice
        icon="content-save-alert-outline"
        title={t("recovery.unsaved")}
        text={t(isChangeLost ? "recovery.changeLost" : "recovery.unsavedText")}
      >
        <Button kind="quiet" label={t("common.close")} onPress={() => dispatch(writeFailureDismissed())} />
        {hasFailed && (
          <Button compact kind="outline" label={t("common.retry")} onPress={() => dispatch(retryWrite())} />
        )}
      </Notice>
    </View>
  );
};

const styles = StyleSheet.create({ strip: { paddingHorizontal: SPACE.xs } });

export default UnsavedNotice;

/*
Offers Retry after a failed write. It sits below the screen, so it hides nothing.
*/
