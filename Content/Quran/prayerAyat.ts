import ayat from "./aboutPrayer.json";
import type { Ayah } from "./pages";

/** One of a few short ayat, with Itani's English. Any whole number picks one, and the next number the next. */
export const prayerAyah = (turn: number) => ayat.at(turn % ayat.length) as Ayah & { english: string };

/*
Ayat about prayer, kept apart so that showing one loads nothing large.
*/
