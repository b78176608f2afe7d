import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../../../Theme";
import EdgeSwipe from "../Gestures/EdgeSwipe";
import { usePalette } from "../hooks/appContext";
import Sheet, { sheetContent } from "../Ui/Sheet";
import PageHeader, { type PageHeaderProps } from "./PageHeader";

interface PageLayoutProps extends PageHeaderProps {
  /** Pill tabs. */
  tabs?: ReactNode;
  /** Stays in view below the content: the main action. */
  footer?: ReactNode;
  /** The children are a list that scrolls by itself. */
  ownScroll?: boolean;
  children: ReactNode;
}

const Page = ({ tabs, footer, ownScroll, children, ...header }: PageLayoutProps) => {
  const { base } = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View collapsable={false} onAccessibilityEscape={header.onBack} style={[styles.fill, { backgroundColor: base }]}>
      <PageHeader {...header} />
      {tabs}
      <Sheet style={[styles.fill, { paddingBottom: bottom }]}>
        {ownScroll ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={sheetContent}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Sheet>
      {header.onBack && <EdgeSwipe onBack={header.onBack} />}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACE.xs, paddingHorizontal: SPACE.xl, paddingTop: SPACE.s, paddingBottom: SPACE.m },
});

export default Page;

/*
The frame of a screen: header, sheet and main action.
*/
