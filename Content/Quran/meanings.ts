import { unpacking, type Packed } from "./packing";
import { indexOf } from "./pages";

export const EDITIONS = ["itani", "pickthall", "jalalayn"] as const;
export type Edition = (typeof EDITIONS)[number];

export const languageOf = (edition: Edition) => (edition === "jalalayn" ? "ar" : "en");

const entries = (file: { default: Packed }) => unpacking(file.default);

/** Each gives a function from an ayah's index to its meaning. */
export const LOAD_EDITION: Record<Edition, () => Promise<(index: number) => string>> = {
  itani: () => import("./itani.json").then(entries),
  pickthall: () => import("./pickthall.json").then(entries),
  jalalayn: () => import("./jalalayn.json").then(entries),
};

export const meaningOf = async (edition: Edition, surah: number, ayah: number): Promise<string> =>
  (await LOAD_EDITION[edition]())(indexOf({ surah, ayah }));

/*
Two English translations and an Arabic tafsir, each loaded on first use.
*/
