import { isFields, type Migration } from "../migration";

export const migrateAlerts: Migration = (documents) => {
  if (!isFields(documents.settings)) return documents;
  const { reminders, ...settings } = documents.settings;
  if (!isFields(reminders)) return documents;
  const mode = reminders.prayers === false ? "off" : "sound";
  return {
    ...documents,
    settings,
    alerts: {
      ...reminders,
      prayers: { fajr: mode, dhuhr: mode, asr: mode, maghrib: mode, isha: mode },
      beforeEnd: false,
      alarm: { isOn: false, before: "fajr", minutes: 10, days: [0, 1, 2, 3, 4, 5, 6], isRamadanOnly: false },
    },
  };
};

/*
Format 1 kept four switches among the settings, one of them for all five prayers.
*/
