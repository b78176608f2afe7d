// Three days from each authority's published timetable, as collected by masaajid-hub/prayer-times.
// Each row is the date, then Fajr, sunrise, Dhuhr, Asr, Maghrib and Isha.
export const PUBLISHED = [
  {
    method: "Dubai",
    source: "https://www.awqaf.gov.ae/prayer-times",
    latitude: 25.276987,
    longitude: 55.296249,
    zone: "Asia/Dubai",
    rows: [
      "2025-09-01 04:40 05:56 12:22 15:49 18:41 19:57",
      "2025-09-15 04:47 06:01 12:17 15:43 18:27 19:41",
      "2025-09-30 04:54 06:07 12:12 15:34 18:10 19:24",
    ],
  },
  {
    method: "Egypt",
    source: "https://www.esa.gov.eg/monthlymwaket.aspx",
    latitude: 30.0312784,
    longitude: 31.2125945,
    zone: "Africa/Cairo",
    rows: [
      "2025-09-01 05:02 06:32 12:55 16:29 19:17 20:37",
      "2025-09-15 05:12 06:39 12:50 16:20 19:00 20:18",
      "2025-09-30 05:21 06:48 12:45 16:09 18:42 19:59",
    ],
  },
  {
    method: "JAKIM",
    source: "https://www.jakim.gov.my/",
    latitude: 6.4219,
    longitude: 100.1219,
    zone: "Asia/Kuala_Lumpur",
    rows: [
      "2025-09-01 06:03 07:12 13:21 16:25 19:27 20:37",
      "2025-09-15 06:01 07:10 13:16 16:22 19:20 20:29",
      "2025-09-30 05:59 07:07 13:11 16:24 19:12 20:21",
    ],
  },
  {
    method: "Kemenag",
    source: "https://bimasislam.kemenag.go.id/web/jadwalshalat",
    latitude: -6.2297209,
    longitude: 106.664705,
    zone: "Asia/Jakarta",
    rows: [
      "2025-09-01 04:38 05:50 11:56 15:14 17:56 19:05",
      "2025-09-15 04:31 05:43 11:51 15:04 17:53 19:02",
      "2025-09-30 04:23 05:35 11:46 14:52 17:50 18:59",
    ],
  },
  {
    method: "Singapore",
    source: "https://www.muis.gov.sg/",
    latitude: 1.3521,
    longitude: 103.8198,
    zone: "Asia/Singapore",
    rows: [
      "2025-09-01 05:44 07:01 13:07 16:18 19:10 20:19",
      "2025-09-15 05:40 06:57 13:02 16:05 19:04 20:13",
      "2025-09-30 05:36 06:52 12:57 16:02 18:59 20:07",
    ],
  },
  {
    method: "Turkey",
    source: "https://namazvakitleri.diyanet.gov.tr/en-US",
    latitude: 39.925533,
    longitude: 32.866287,
    zone: "Europe/Istanbul",
    rows: [
      "2025-09-14 04:56 06:22 12:49 16:21 19:07 20:27",
      "2025-09-28 05:12 06:35 12:44 16:05 18:44 20:02",
      "2025-10-13 05:27 06:50 12:40 15:47 18:20 19:38",
    ],
  },
  {
    method: "UmmAlQura",
    source: "https://www.ummulqura.org.sa/index.aspx",
    latitude: 24.7136,
    longitude: 46.6753,
    zone: "Asia/Riyadh",
    rows: [
      "2025-08-24 04:11 05:31 11:56 15:25 18:20 19:50",
      "2025-09-07 04:18 05:36 11:52 15:20 18:06 19:36",
      "2025-09-22 04:25 05:41 11:46 15:13 17:50 19:20",
    ],
  },
];
