export interface WidgetStar {
  name: string;
  time: string;
  state: "prayed" | "owed" | "plain";
  /** For VoiceOver. */
  spoken: string;
}

interface WidgetLook {
  colors: { base: string; text: string; soft: string; accent: string };
  /** It gives the countdown its digits. */
  locale: string;
  isRtl: boolean;
  url: string;
}

export interface TimesFace extends WidgetLook {
  /** "Fajr ends in", which the countdown completes. */
  headline: string;
  countdown: { from: number; to: number };
  /** The next prayer, or in Ramadan the end of suhoor or iftar. */
  next: { name: string; time: string };
  stars: WidgetStar[];
  hijri: string;
  /** Empty when no pages are asked for. */
  pages: string;
  pagesUrl: string;
}

export interface MessageFace extends WidgetLook {
  message: string;
  /** For the smallest widgets. */
  brief: string;
}

/** iOS keeps it in a property list, so no field may be null or undefined. */
export type WidgetFace = TimesFace | MessageFace;

export interface WidgetEntry {
  at: number;
  face: WidgetFace;
}

export interface Widgets {
  /** Soonest first. Each face shows from its time until the next, and the last for good. */
  replaceTimeline(entries: WidgetEntry[]): Promise<void>;
}

/*
What the widgets show, already in the user's words.
*/
