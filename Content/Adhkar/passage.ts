import passages from "../Quran/inAdhkar.json";

/** "2:255" or "112:1-4", as an item names it. A passage that opens its surah is headed by the basmala. */
export const passageAt = (reference: string) => passages[reference as keyof typeof passages];

/*
The Quran among the adhkar, with both English editions. It is cut from the mushaf during `npm ci`, so none of that loads.
*/
