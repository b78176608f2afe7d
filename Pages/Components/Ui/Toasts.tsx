import { useLayoutEffect, useState } from "react";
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

/** The app's place for toasts, then each open dialog's. */
const hosts: ((message: Message | undefined) => void)[] = [];
let showing: { message: Message; host: (typeof hosts)[number] | undefined } | undefined;

const showOnTop = (message: Message) => {
  showing = { message, host: hosts.at(-1) };
  for (const host of hosts) host(host === showing.host ? message : undefined);
};

export const showToast = (message: Message) => {
  showOnTop({ ...message });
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

const onHide = () => (showing = undefined);

interface ToastsProps {
  /** It takes the messages from the app's own place for as long as it is mounted. */
  takesOver?: boolean;
  position?: "top" | "bottom";
}

const Toasts = ({ takesOver, position = "top" }: ToastsProps) => {
  const [message, setMessage] = useState<Message>();
  const { top } = useSafeAreaInsets();
  const reducesMotion = useReducedMotion();

  useLayoutEffect(() => {
    hosts.splice(takesOver ? hosts.length : 0, 0, setMessage);
    return () => {
      hosts.splice(hosts.indexOf(setMessage), 1);
      if (showing?.host === setMessage) showOnTop(showing.message);
    };
  }, [takesOver]);

  useLayoutEffect(() => {
    if (message) Toast.show({ props: message, visibilityTime: (message.action ? 8 : 4) * SECOND, onHide });
  }, [message]);

  // Of several, the library would use whichever drew last, so only one is ever mounted.
  return (
    message && (
      <Toast
        type="notice"
        config={config}
        position={position}
        bottomOffset={SPACE.m}
        topOffset={top + BELOW_BACK_BUTTON}
        animationConfig={reducesMotion ? { type: "timing", duration: 0 } : undefined}
      />
    )
  );
};

const styles = StyleSheet.create({ toast: { alignSelf: "stretch", marginHorizontal: SPACE.m } });

export default Toasts;

/*
Brief messages over the top of any screen, with at most one action. A dialog covers the app's, so it has its own,
and hands its message down when it closes.
*/
