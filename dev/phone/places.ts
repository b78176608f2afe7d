export const PLACES = {
  Cairo: { latitude: 30.0444, longitude: 31.2357, zone: "Africa/Cairo", firstWeekday: 6 },
  Alexandria: { latitude: 31.2001, longitude: 29.9187, zone: "Africa/Cairo", firstWeekday: 6 },
  Makkah: { latitude: 21.4225, longitude: 39.8262, zone: "Asia/Riyadh", firstWeekday: 0 },
  London: { latitude: 51.5072, longitude: -0.1167, zone: "Europe/London", firstWeekday: 1 },
  Tromsø: { latitude: 69.6492, longitude: 18.9553, zone: "Europe/Oslo", firstWeekday: 1 },
  Karachi: { latitude: 24.8607, longitude: 67.0011, zone: "Asia/Karachi", firstWeekday: 0 },
  Jakarta: { latitude: -6.2088, longitude: 106.8456, zone: "Asia/Jakarta", firstWeekday: 0 },
  Chicago: { latitude: 41.8781, longitude: -87.6298, zone: "America/Chicago", firstWeekday: 0 },
  Apia: { latitude: -13.8333, longitude: -171.7667, zone: "Pacific/Apia", firstWeekday: 0 },
};

export type PlaceId = keyof typeof PLACES;

/*
Where the pretend phone can be. Moving it changes its time zone too.
*/
