import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACE, TARGET } from "../../Theme";
import { usePalette, useWording } from "../Components/hooks/appContext";
import Button from "../Components/Ui/Button";
import Dialog from "../Components/Ui/Dialog";
import Icon from "../Components/Ui/Icon";
import Label from "../Components/Ui/Label";
import Line from "../Components/Ui/Line";
import Problem from "../Components/Ui/Problem";
import Tap from "../Components/Ui/Tap";

interface EditorRowProps {
  label: string;
  value: string;
  problem?: string | false | null;
  /** Its fields, which open in a dialog. */
  children: ReactNode;
}

const EditorRow = ({ label, value, problem, children }: EditorRowProps) => {
  const { t } = useWording();
  const { line } = usePalette();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <View style={[styles.row, { borderTopColor: line }, !!problem && styles.refused]}>
      <Tap onPress={() => setIsOpen(true)} style={styles.tap}>
        <Line spread style={styles.words}>
          <Label>{label}</Label>
          <Label kind="small" tone="soft" typed style={styles.value}>
            {value}
          </Label>
        </Line>
        <Icon name="chevron-right" size={20} />
      </Tap>
      {isOpen ? (
        <Dialog title={label} onClose={close}>
          {children}
          <Problem text={problem} />
          <Button label={t("common.done")} onPress={close} />
        </Dialog>
      ) : (
        <Problem text={problem} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // Its group clips the line above the first row.
  row: { borderTopWidth: 1, marginTop: -1 },
  refused: { paddingBottom: SPACE.s },
  tap: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, minHeight: TARGET + 2 },
  words: { flex: 1, rowGap: 0 },
  value: { flexShrink: 1 },
});

export default EditorRow;

/*
One of the editor's rows: what it sets, and what that is now.
*/
