import { colord } from "colord";

const COLORS = {
  teal: "#0A6C6E",
  green: "#0B6B50",
  indigo: "#39508F",
  blue: "#155A78",
  plum: "#6A3D6B",
  brown: "#7A4A2B",
};

type AppColor = keyof typeof COLORS;
export const APP_COLORS = Object.keys(COLORS) as AppColor[];

/** The colour, moved by a share of the way to a grey from 0 to 255. */
const shade = (color: string, grey: number, share: number) => {
  const { r, g, b } = colord(color).toRgb();
  return colord({ r: r + (grey - r) * share, g: g + (grey - g) * share, b: b + (grey - b) * share }).toHex();
};

const byDay = (color: string) => ({
  /** Header, tab bar and cards. */
  base: color,
  raised: shade(color, 255, 0.09),
  sheet: shade(color, 0, 0.22),
  /** Fields, what is chosen, and text on the accent. */
  deep: shade(color, 0, 0.55),
  text: "#FFFFFF",
  soft: shade(color, 255, 0.84),
  accent: "#F6DFA4",
  warning: "#FFDAD2",
  line: "rgba(255, 255, 255, 0.16)",
  track: "rgba(255, 255, 255, 0.24)",
  outline: "rgba(255, 255, 255, 0.5)",
  /** Around dialogs and dark patches, which at night have nothing darker to stand out from. */
  edge: "transparent",
  backdrop: "rgba(0, 0, 0, 0.6)",
  /** What scripture sits on, with its inks and the colour of its headings and ornaments. */
  paper: "#F7F5EF",
  ink: "#1C2121",
  softInk: "#525A5A",
  ornament: color,
});

export type Palette = ReturnType<typeof byDay>;

const byNight = (color: string): Palette => {
  const [base, accent, line] = [shade(color, 12, 0.75), "#D2BD88", "rgba(255, 255, 255, 0.13)"];
  return {
    base,
    raised: shade(color, 26, 0.68),
    sheet: shade(base, 0, 0.5),
    deep: shade(base, 0, 0.78),
    text: "#E6E9E7",
    soft: shade(color, 190, 0.88),
    accent,
    warning: "#E8B9AF",
    line,
    track: "rgba(255, 255, 255, 0.18)",
    outline: "rgba(255, 255, 255, 0.4)",
    edge: line,
    backdrop: "rgba(0, 0, 0, 0.72)",
    paper: "#121718",
    ink: "#DEDACE",
    softInk: "#A3AAA8",
    ornament: accent,
  };
};

const inEveryColor = (paletteOf: (color: string) => Palette) =>
  Object.fromEntries(APP_COLORS.map((name) => [name, paletteOf(COLORS[name])])) as Record<AppColor, Palette>;

export const PALETTES = inEveryColor(byDay);
export const NIGHT_PALETTES = inEveryColor(byNight);

/** When the app is dark: with the phone, from Maghrib to sunrise, always or never. */
export const APPEARANCES = ["phone", "sunset", "night", "day"] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** The points at which scripture can be set. */
export const READING_SIZE = { min: 18, max: 40, initial: 24 };

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 32 };
export const RADIUS = { field: 14, card: 20, sheet: 40, pill: 28 };
/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
/** From the status bar to where a toast or a gesture no longer covers Back. */
export const BELOW_BACK_BUTTON = TARGET + SPACE.xl;
/** The width of the strip, at the screen's start side, from which a swipe goes back. */
export const EDGE = 20;

/*
Every colour and measure of the look (LOOK.md).
*/
