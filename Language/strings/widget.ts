import { bilingual } from "../bilingual";

export const widget = bilingual(
  {
    name: "Prayer times",
    description: "The prayer owed or next, the day’s five, and today’s pages.",
    in: "{{prayer}} in",
    endsIn: "{{prayer}} ends in",
    suhoor: "Suhoor ends in",
    iftar: "Iftar in",
    prayed: "prayed",
    open: "Open Mawqut",
    noPlace: "Choose your place in Mawqut to see prayer times",
    ended: "Open Mawqut to renew the prayer times",
    page: "Read page {{page}}",
    pages: "Read pages {{range}}",
    pagesRead: "Today’s pages are read",
  },
  {
    name: "مواقيت الصلاة",
    description: "الصلاة الحاضرة أو القادمة، وصلوات اليوم، ووردك من القرآن.",
    in: "{{prayer}} بعد",
    endsIn: "بقي من وقت {{prayer}}",
    suhoor: "ينتهي السحور بعد",
    iftar: "الإفطار بعد",
    prayed: "صلّيتها",
    open: "افتح موقوت",
    ended: "افتح موقوت لتحديث المواقيت",
    pages: "وردك: ص {{range}}",
    pagesRead: "تمّ ورد اليوم",
    noPlace: "حدّد موقعك في موقوت لتظهر المواقيت",
    page: "وردك: الصفحة {{page}}",
  },
);

/*
The widgets. A countdown follows each headline.
*/
