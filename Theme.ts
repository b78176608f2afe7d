import { colord } from "colord";

const shadesOf = (base: string) => {
  const { r, g, b } = colord(base).toRgb();
  const towards = (level: 0 | 255, share: number) =>
    colord({ r: r + (level - r) * share, g: g + (level - g) * share, b: b + (level - b) * share }).toHex();
  return {
    /** Header, tab bar and cards. */
    base,
    raised: towards(255, 0.09),
    sheet: towards(0, 0.22),
    /** Fields, and text on the accent. */
    deep: towards(0, 0.55),
    text: "#FFFFFF",
    soft: towards(255, 0.84),
    accent: "#F6DFA4",
    warning: "#FFDAD2",
    line: "rgba(255, 255, 255, 0.16)",
    track: "rgba(255, 255, 255, 0.24)",
    outline: "rgba(255, 255, 255, 0.5)",
    backdrop: "rgba(0, 0, 0, 0.6)",
  };
};

export const PALETTES = {
  teal: shadesOf("#0A6C6E"),
  green: shadesOf("#0B6B50"),
  indigo: shadesOf("#39508F"),
  blue: shadesOf("#155A78"),
  plum: shadesOf("#6A3D6B"),
  brown: shadesOf("#7A4A2B"),
};

type AppColor = keyof typeof PALETTES;
export type Palette = (typeof PALETTES)[AppColor];
export const APP_COLORS = Object.keys(PALETTES) as AppColor[];

/** When the app is dark: with the phone, from Maghrib to sunrise, always or never. */
export const APPEARANCES = ["phone", "sunset", "night", "day"] as const;

/** What scripture sits on, by the phone's appearance. */
export const PAPERS = {
  light: { paper: "#F7F5EF", ink: "#1C2121", softInk: "#525A5A" },
  dark: { paper: "#161B1C", ink: "#F1EEE4", softInk: "#B9C0BE" },
};

/** The points at which scripture can be set. */
export const READING_SIZE = { min: 18, max: 40, initial: 24 };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 };
export const RADIUS = { field: 14, card: 20, sheet: 40, pill: 28 };
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

/*
Every colour and measure of the look (LOOK.md).
*/
