import type * as Views from "@expo/ui/swift-ui";
import type * as Modifiers from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactNode } from "react";

import type { WidgetFace, WidgetStar } from "../Services/widgets";

// The widget's runtime has these as globals, so none of them need be in the app's bundle.
declare const { AccessoryWidgetBackground, HStack, Image, Link, Spacer, Text, VStack, ZStack }: typeof Views;
declare const {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  environment,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  widgetURL,
}: typeof Modifiers;

/** iOS draws its placeholder with no props. */
export interface PrayerWidgetProps {
  face?: WidgetFace;
  /** The app's language runs the other way from the phone's. */
  isReversed?: boolean;
}

export const PrayerWidget = (props: PrayerWidgetProps, widget: WidgetEnvironment) => {
  "widget";
  const face = props.face;
  const family = widget.widgetFamily;
  if (!face) return <Spacer modifiers={[containerBackground("clear", "widget")]} />;

  // The lock screen has its own colours.
  const isColored = family.startsWith("system");
  type Tone = keyof WidgetFace["colors"];
  const ink = (tone: Tone) => (isColored ? face.colors[tone] : "primary");
  const type = (size: number, tone: Tone, lines: number) => [
    font({ size, weight: size > 13 ? "semibold" : "medium" }),
    monospacedDigit(),
    foregroundStyle(ink(tone)),
    multilineTextAlignment("center"),
    lineLimit(lines),
    minimumScaleFactor(0.6),
  ];
  const text = (words: string, size: number, tone: Tone) => <Text modifiers={type(size, tone, 1)}>{words}</Text>;
  const row = (spacing: number, parts: ReactNode[]) => (
    <HStack spacing={spacing}>{props.isReversed ? parts.reverse() : parts}</HStack>
  );
  const whole = (spacing: number, parts: ReactNode[]) => {
    const modifiers = [
      environment("locale", face.locale),
      widgetURL(face.url),
      containerBackground(isColored ? face.colors.base : "clear", "widget"),
    ];
    // iOS 16 gives a widget neither margins nor a container.
    if (isColored && !widget.widgetContentMargins) {
      modifiers.push(
        padding({ all: 14 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity }),
        background(face.colors.base),
      );
    }
    return (
      <VStack spacing={spacing} modifiers={modifiers}>
        {parts}
      </VStack>
    );
  };
  const circle = (parts: ReactNode[]) =>
    whole(0, [
      <ZStack key="circle">
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({ horizontal: 6 })]}>
          {parts}
        </VStack>
      </ZStack>,
    ]);

  if ("message" in face) {
    const say = (words: string, lines: number) => <Text modifiers={type(14, "text", lines)}>{words}</Text>;
    if (family === "accessoryCircular") return circle([say(face.brief, 2)]);
    return whole(0, [family === "accessoryInline" ? say(face.brief, 1) : say(face.message, 4)]);
  }

  const next = face.next.name + " " + face.next.time;
  if (family === "accessoryInline") return whole(0, [text(next, 14, "text")]);
  if (family === "accessoryCircular")
    return circle([text(face.next.name, 12, "text"), text(face.next.time, 17, "text")]);

  const interval = { lower: new Date(face.countdown.from), upper: new Date(face.countdown.to) };
  const countdown = (size: number) => <Text timerInterval={interval} modifiers={type(size, "text", 1)} />;
  const star = (each: WidgetStar, size: number) => (
    <Image
      systemName={each.state === "prayed" ? "checkmark.seal.fill" : "seal"}
      modifiers={[
        font({ size, weight: each.state === "plain" ? "ultraLight" : "bold" }),
        foregroundStyle(ink(each.state === "plain" ? "soft" : "accent")),
        accessibilityLabel(each.spoken),
      ]}
    />
  );
  const stars = (size: number) =>
    row(
      5,
      face.stars.map((each) => star(each, size)),
    );

  if (family === "accessoryRectangular") return whole(0, [text(face.headline, 14, "text"), countdown(20), stars(13)]);
  if (family === "systemSmall") {
    return whole(2, [
      text(face.hijri, 11, "soft"),
      text(face.headline, 16, "text"),
      countdown(27),
      stars(17),
      text(next, 11, "soft"),
      !!face.pages && text(face.pages, 11, "soft"),
    ]);
  }

  const column = (each: WidgetStar) => (
    <VStack
      spacing={1}
      modifiers={[frame({ maxWidth: Infinity }), accessibilityElement("ignore"), accessibilityLabel(each.spoken)]}
    >
      {star(each, 22)}
      {text(each.name, 12, "soft")}
      {text(each.time, 14, "text")}
    </VStack>
  );
  const pages = !!face.pages && <Link destination={face.pagesUrl}>{text(face.pages, 11, "accent")}</Link>;
  // A timer takes all the width that it is offered.
  const boxed = <VStack modifiers={[frame({ width: 112 })]}>{countdown(26)}</VStack>;
  return whole(8, [
    row(4, [text(face.headline, 18, "text"), boxed]),
    row(0, face.stars.map(column)),
    row(14, [text(face.hijri, 11, "soft"), text(next, 11, "soft"), pages]),
  ]);
};

/*
Every size of the widget. Babel turns the function into a string that runs apart from the app, so it can use nothing
from outside itself, not even the helpers that Babel adds for spreading and destructuring.
*/
