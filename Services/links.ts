const LINKS = ["home", "block", "reader", "adhkar", "adhkar/morning", "adhkar/evening", "qibla"] as const;
export type Link = (typeof LINKS)[number];

export const urlOf = (link: Link): string => `mawqut://${link}`;

/** Case, spare slashes, a query and a fragment make no difference. An unknown link is Home. */
export const linkIn = (url: string): Link => {
  const path = /^mawqut:\/*([^?#]*)/.exec(url.trim().toLowerCase())?.[1];
  const parts = path?.split("/").filter(Boolean).join("/");
  return LINKS.find((link) => link === parts) ?? "home";
};

export interface Links {
  /** Also fires, once, for the link that launched the app. Returns a function that stops listening. */
  onOpened(listener: (url: string) => void): () => void;
}

/*
The mawqut:// links by which widgets and Shortcuts open the app.
*/
