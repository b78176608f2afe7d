import { useContext, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { ReactNativeModal } from "react-native-modal";

import { RADIUS, SPACE } from "../../../Theme";
import { acceptTap } from "../Gestures/lastTap";
import TapCover from "../Gestures/TapCover";
import { usePalette } from "../hooks/appContext";
import { InFrontContext } from "../hooks/inFrontContext";
import Label from "./Label";
import { useCountedAsOpen } from "./openDialogs";
import Toasts from "./Toasts";

interface DialogProps {
  title: string;
  onClose: () => void;
  /** It holds something typed, so a stray tap outside does not close it. */
  holdsInput?: boolean;
  children: ReactNode;
}

const Dialog = ({ title, onClose, holdsInput, children }: DialogProps) => {
  const { sheet, raised, edge, backdrop } = usePalette();
  const isInFront = useContext(InFrontContext);
  useCountedAsOpen(isInFront);
  // One of its buttons can lead to another screen. The dialog comes back with its own.
  if (!isInFront) return null;

  const outside = (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(event) => acceptTap(event) && !holdsInput && onClose()}
      style={[styles.outside, { backgroundColor: backdrop }]}
    />
  );
  return (
    <ReactNativeModal
      isVisible
      avoidKeyboard
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE}
      backdropTransitionInTiming={FADE}
      backdropOpacity={1}
      customBackdrop={outside}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.dialog}>
        <View style={[styles.pill, { backgroundColor: raised }]}>
          <Label role="heading" aria-level={2} kind="heading" centered>
            {title}
          </Label>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.body, { backgroundColor: sheet, borderColor: edge }]}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
      <Toasts takesOver />
      <TapCover />
    </ReactNativeModal>
  );
};

const FADE = 120;
const OVERLAP = 22;

const styles = StyleSheet.create({
  outside: { flex: 1 },
  modal: { margin: 0 },
  dialog: { flexShrink: 1, marginHorizontal: SPACE.l, marginTop: 56, marginBottom: SPACE.xl },
  pill: {
    zIndex: 1,
    alignSelf: "center",
    maxWidth: "90%",
    marginBottom: -OVERLAP,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  body: { flexGrow: 0, paddingTop: OVERLAP, borderWidth: 1, borderRadius: RADIUS.pill },
  content: { gap: SPACE.m, padding: SPACE.xl },
});

export default Dialog;

/*
A dialog that wears its title as a pill on its top edge. It is open for as long as it is mounted, and only fades, so
Reduce Motion has nothing to reduce.
*/
