import type { WidgetEnvironment } from "expo-widgets";
import {
  createContext,
  createElement,
  use,
  useSyncExternalStore,
  type CSSProperties,
  type FC,
  type MouseEvent,
  type ReactNode,
} from "react";

import { inDigits } from "../../Language/numbers";
import { SECOND } from "../../Timekeeping/days";
import { PrayerWidget, type PrayerWidgetProps } from "../../Widgets/PrayerWidget";
import { clock } from "../phone/clock";
import { openLink } from "../phone/links";

type Modifier = CSSProperties & { label?: string; url?: string; locale?: string };

interface ViewProps {
  modifiers?: Modifier[];
  spacing?: number;
  destination?: string;
  systemName?: string;
  timerInterval?: { upper: Date };
  children?: ReactNode;
}

const Locale = createContext("");

const Timer = ({ to }: { to: number }) => {
  const seconds = useSyncExternalStore(clock.everySecond, () => Math.max(0, Math.ceil((to - clock.now()) / SECOND)));
  const left = new Date(seconds * SECOND)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, "");
  return inDigits(left, use(Locale).startsWith("ar") ? "arabic" : "western");
};

const viewNamed = (name: string) =>
  function View({ modifiers = [], spacing, destination, systemName, timerInterval, children }: ViewProps) {
    const { label, url = destination, locale, ...style }: Modifier = Object.assign({ gap: spacing }, ...modifiers);
    const open = (event: MouseEvent) => url && (event.stopPropagation(), openLink(url));
    const view = (
      <div
        className={name}
        dir={name === "Text" ? "auto" : undefined}
        data-symbol={systemName}
        role={label && "img"}
        aria-label={label}
        style={style}
        onClick={open}
      >
        {timerInterval ? <Timer to={timerInterval.upper.getTime()} /> : children}
      </div>
    );
    return locale ? <Locale value={locale}>{view}</Locale> : view;
  };

const VIEWS = ["AccessoryWidgetBackground", "HStack", "Image", "Link", "Spacer", "Text", "VStack", "ZStack"];

const MODIFIERS: Record<string, (...args: never[]) => Modifier> = {
  accessibilityElement: () => ({}),
  accessibilityLabel: (label: string) => ({ label }),
  containerBackground: (background: string) => ({ background }),
  environment: (_: string, locale: string) => ({ locale }),
  font: ({ size, weight }: { size: number; weight: string }) => ({
    fontSize: size,
    fontWeight: weight.endsWith("bold") ? 700 : 400,
  }),
  foregroundStyle: (color: string) => ({ color }),
  frame: ({ width }: { width?: number }) => (width ? { width } : { flex: 1 }),
  lineLimit: (lines: number) => ({ whiteSpace: lines > 1 ? "normal" : "nowrap" }),
  minimumScaleFactor: () => ({}),
  monospacedDigit: () => ({ fontVariantNumeric: "tabular-nums" }),
  multilineTextAlignment: (textAlign: "center") => ({ textAlign }),
  padding: ({ horizontal }: { horizontal: number }) => ({ paddingInline: horizontal }),
  widgetURL: (url: string) => ({ url }),
};

// The real runtime needs no keys, so a list of children is handed over one by one.
const jsx = (view: FC<ViewProps>, { children, ...props }: ViewProps) =>
  createElement(view, props, ...[children].flat());

const GLOBALS = {
  ...Object.fromEntries(VIEWS.map((name) => [name, viewNamed(name)])),
  ...MODIFIERS,
  _jsx: jsx,
  _jsxs: jsx,
  _jsxDEV: jsx,
  _jsxFileName: "",
};

export const drawWidget: (props: PrayerWidgetProps, environment: Partial<WidgetEnvironment>) => ReactNode =
  new Function(...Object.keys(GLOBALS), `return ${PrayerWidget}`)(...Object.values(GLOBALS));

/*
Runs the widget's own layout, a string as on the iPhone, over HTML. Its words and order are real; its measures are not.
*/
