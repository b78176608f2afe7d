import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { BELOW_BACK_BUTTON, SPACE } from "../../../Theme";
import { SECOND } from "../../../Timekeeping/days";
import { useReducedMotion } from "../hooks/appContext";
import Button from "./Button";
import type { IconName } from "./Icon";
import Notice from "./Notice";

interface Message {
  icon?: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

let showing: Message | undefined;

const present = (message: Message) => {
  showing = message;
  const onHide = () => {
    if (showing === message) showing = undefined;
  };
  Toast.show({ type: "notice", props: message, visibilityTime: (message.action ? 8 : 4) * SECOND, onHide });
};

export const showToast = (message: Message) => {
  present(message);
  AccessibilityInfo.announceForAccessibility([message.title, message.text].filter(Boolean).join(". "));
};

const config: ToastConfig = {
  notice: ({ props, isVisible, hide }) => {
    const { icon = "check-circle-outline", title, text, action }: Message = props;
    const act = () => {
      hide();
      action?.onPress();
    };
    return (
      isVisible && (
        <View style={styles.toast}>
          <Notice icon={icon} title={title} text={text}>
            {action && <Button compact kind="outline" label={action.label} onPress={act} />}
          </Notice>
        </View>
      )
    );
  },
};

const Toasts = () => {
  // The library shows a toast in the newest of these. One that a dialog was showing as it closed moves to the one beneath.
  useEffect(() => {
    const earlier = showing;
    return () => {
      if (showing && showing !== earlier) present(showing);
    };
  }, []);

  return (
    <Toast
      type="notice"
      config={config}
      topOffset={useSafeAreaInsets().top + BELOW_BACK_BUTTON}
      animationConfig={useReducedMotion() ? { type: "timing", duration: 0 } : undefined}
    />
  );
};

const styles = StyleSheet.create({ toast: { alignSelf: "stretch", marginHorizontal: SPACE.m } });

export default Toasts;

/*
Brief messages over the top of any screen, with at most one action. A dialog covers the app's, so it has its own.
*/
