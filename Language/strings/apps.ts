import { bilingual } from "../bilingual";

export const apps = bilingual(
  {
    instagram: "Instagram",
    tiktok: "TikTok",
    youtube: "YouTube",
    snapchat: "Snapchat",
    x: "X",
    facebook: "Facebook",
    whatsapp: "WhatsApp",
  },
  {
    instagram: "إنستغرام",
    tiktok: "تيك توك",
    youtube: "يوتيوب",
    snapchat: "سناب شات",
    x: "إكس",
    facebook: "فيسبوك",
    whatsapp: "واتساب",
  },
);

/*
The apps that a rule can lead back to.
*/
