export const RETURN_URLS = {
  instagram: "instagram://app",
  tiktok: "tiktok://",
  youtube: "youtube://",
  snapchat: "snapchat://",
  x: "twitter://",
  facebook: "fb://",
  whatsapp: "whatsapp://",
};

export type ReturnApp = keyof typeof RETURN_URLS;
export const RETURN_APPS = Object.keys(RETURN_URLS) as ReturnApp[];

/*
iOS never says which app was blocked, and nothing opens an app from its token. So a rule can name one of these.
*/
