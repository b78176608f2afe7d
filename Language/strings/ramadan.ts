import { bilingual } from "../bilingual";

export const ramadan = bilingual(
  {
    suhoor: "Suhoor",
    iftar: "Iftar",
    suhoorLead: "ends in {{duration}}",
    iftarLead: "in {{duration}}",
    suhoorIn: "Suhoor ends in {{duration}}",
    iftarIn: "Iftar in {{duration}}",
    lastTen: "The last ten nights",
    night: "tonight is night {{number}}",
  },
  {
    suhoor: "السحور",
    iftar: "الإفطار",
    suhoorLead: "ينتهي بعد {{duration}}",
    iftarLead: "بعد {{duration}}",
    suhoorIn: "ينتهي السحور بعد {{duration}}",
    iftarIn: "الإفطار بعد {{duration}}",
    lastTen: "العشر الأواخر",
    night: "هذه ليلة {{number}}",
  },
);

/*
Ramadan and the Eids.
*/
