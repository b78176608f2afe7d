import { useLayoutEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { BELOW_BACK_BUTTON, SPACE } from "../../../Theme";
import { SECOND } from "../../../Timekeeping/days";
import Button from "./Button";
import type { IconName } from "./Icon";
import Notice from "./Notice";

interface Message {
  icon?: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
  /** One tap can both record something and lift a block. Messages on different topics show together. */
  topic?: "lift";
}

/** The app's place for toasts, then each open dialog's. */
const hosts: ((messages: Message[] | undefined) => void)[] = [];
let showing: Message[] = [];

const showOnTop = (messages: Message[]) => {
  showing = hosts.length ? messages : [];
  for (const host of hosts) host(host === hosts.at(-1) && messages.length ? messages : undefined);
};

export const showToast = (message: Message) => {
  showOnTop([...showing.slice(-1).filter(({ topic }) => topic !== message.topic), message]);
  AccessibilityInfo.announceForAccessibility(
    showing
      .flatMap(({ title, text }) => [title, text])
      .filter(Boolean)
      .join(". "),
  );
};

export const withdrawToast = (topic: Message["topic"]) => {
  const others = showing.filter((message) => message.topic !== topic);
  if (others.length < showing.length) showOnTop(others);
};

const MessageCard = ({ icon = "check-circle-outline", title, text, action, topic }: Message) => {
  const act = () => {
    withdrawToast(topic);
    action?.onPress();
  };
  return (
    <Notice icon={icon} title={title} text={text}>
      {action && <Button compact kind="outline" label={action.label} onPress={act} />}
    </Notice>
  );
};

const config: ToastConfig = {
  notice: ({ props: { messages }, isVisible }: ToastConfigParams<{ messages: Message[] }>) =>
    isVisible && (
      <View style={styles.toast}>
        {messages.map((message) => (
          <MessageCard key={message.topic ?? ""} {...message} />
        ))}
      </View>
    ),
};

/** The library's spring would move a toast's button from under the finger. */
const IN_PLACE = { type: "timing", duration: 0 } as const;

const onHide = () => (showing = []);

interface ToastsProps {
  /** It takes the messages from the app's own place for as long as it is mounted. */
  takesOver?: boolean;
  position?: "top" | "bottom";
}

const Toasts = ({ takesOver, position = "top" }: ToastsProps) => {
  const [messages, setMessages] = useState<Message[]>();
  const { top } = useSafeAreaInsets();

  useLayoutEffect(() => {
    hosts.splice(takesOver ? hosts.length : 0, 0, setMessages);
    return () => {
      hosts.splice(hosts.indexOf(setMessages), 1);
      showOnTop(showing);
    };
  }, [takesOver]);

  useLayoutEffect(() => {
    if (!messages) return;
    const seconds = messages.some(({ action }) => action) ? 8 : 4;
    Toast.show({ props: { messages }, visibilityTime: seconds * SECOND, onHide });
  }, [messages]);

  // Of several, the library would use whichever drew last, so only one is ever mounted.
  return (
    messages && (
      <Toast
        type="notice"
        config={config}
        position={position}
        bottomOffset={SPACE.m}
        topOffset={top + BELOW_BACK_BUTTON}
        animationConfig={IN_PLACE}
      />
    )
  );
};

const styles = StyleSheet.create({ toast: { alignSelf: "stretch", gap: SPACE.s, marginHorizontal: SPACE.m } });

export default Toasts;

/*
Brief messages over the top of any screen, each with at most one action. A dialog covers the app's, so it has its own,
and hands its message down when it closes.
*/
