import { expect, sampleRule, test } from "./preview";

test("a city found in Arabic is accepted at once, and brings its country's method and a time-zone warning", async ({
  phone,
}) => {
  const { t } = phone;
  await phone.start({ fresh: true, language: "ar", phone: { isRtl: true } });
  await phone.button("العربية").click();
  await phone.field(t("place.search")).fill("كراتشى");
  await phone.row("باكستان").click();
  await expect(phone.text(t("place.otherZone"))).toBeVisible();
  await expect(phone.text(/كراتشي$/).first()).toBeVisible();
  await expect(phone.row(t("methods.Karachi"))).toBeVisible();
  await expect(phone.radio(t("prayerTimes.hanafi"))).toBeChecked();
});

test("a pair pasted from a map fills both fields, and the place takes the nearest city's name", async ({ phone }) => {
  await phone.start({ settings: { place: null } });
  await phone.button("Choose location").click();
  await phone.button("Enter coordinates").click();
  await phone.field("Latitude").fill("31.20010° N, 29.91870° E");
  await expect(phone.field("Longitude")).toHaveValue("29.9187");
  await phone.button("Use this place").click();
  await expect(phone.text("Prayer times are now for Alexandria")).toBeVisible();
});

test("after a change of zone, one tap on Home updates the place and its method", async ({ phone }) => {
  await phone.start({ phone: { location: "allowed" } });
  await phone.choose("Phone is in", "Makkah");
  await phone.button("Update location").click();
  await expect(phone.text("Umm al-Qura, Makkah")).toBeVisible();
  await expect(phone.text(/^Mecca$/)).toBeVisible();
  await expect(phone.text("Have you travelled?")).toHaveCount(0);
});

test("a fix over 50 km away offers the update once, and the place can be kept", async ({ phone }) => {
  await phone.start({ phone: { location: "allowed", place: "Alexandria" } });
  await phone.button("Keep it").click();
  await phone.restart();
  await expect(phone.text(/^Cairo$/)).toBeVisible();
  await expect(phone.text("Have you travelled?")).toHaveCount(0);
});

test("adjustments, custom angles and the night rule change the times as they are set", async ({ phone }) => {
  await phone.start({ place: "London", at: "2027-05-29T09:00" });
  await expect(phone.text("Estimated: Fajr and Isha.")).toBeVisible();
  await phone.tab("Settings").click();
  await phone.row("Muslim World League").click();
  await phone.button("Increase: Dhuhr").click({ clickCount: 2 });
  await expect(phone.text(/^1:01$/)).toBeVisible();

  await phone.row("The method’s own").click();
  await phone.radio("Half of the night").click();
  await expect(phone.text(/^12:5\d\sAM$/)).toHaveCount(2);
  await phone.row("Muslim World League").click();
  await phone.radio("My own angles").click();
  await phone.field("Fajr angle, in degrees").fill("40");
  await expect(phone.text("Enter an angle from 9 to 21")).toBeVisible();
  await phone.field("Fajr angle, in degrees").fill("١٢٫٥");
  await expect(phone.text("Estimated: Isha.")).toBeVisible();
});

test("Ramadan's later Isha is labelled", async ({ phone }) => {
  await phone.start({ place: "Makkah", at: "2027-02-15T09:00", settings: { method: "UmmAlQura" } });
  await expect(phone.text("In Ramadan, Isha is two hours after Maghrib.")).toBeVisible();
});

test("a prayer's block says so when its time is still that of the city left behind", async ({ phone }) => {
  await phone.start({
    rules: [sampleRule("r")],
    at: "2027-01-07T12:10",
    phone: { location: "allowed", place: "London" },
  });
  await expect(phone.text("Prayer times are still for Cairo.")).toBeVisible();
  await phone.button("Update location").click();
  await expect(phone.text("Nothing is blocked now")).toBeVisible();
});

test("coordinates typed with Arabic commas over a saved place bring their own name", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Location").click();
  await phone.field("Latitude").fill("٣١،٢٠");
  await phone.field("Longitude").fill("٢٩،٩٢");
  await expect(phone.field("Place name")).toHaveValue("Alexandria");
  await phone.field("Latitude").fill("24.0889, 32.8998");
  await phone.button("Use this place").click();
  await expect(phone.text("Prayer times are now for Aswan")).toBeVisible();
});

test("a city that cannot be stored shows only the failure", async ({ phone }) => {
  await phone.start();
  await phone.tab("Settings").click();
  await phone.row("Location").click();
  await phone.field("Search for a city").fill("zzzzqq");
  await expect(phone.text("No city by that name")).toBeVisible();
  await phone.choose("Storage", "writesFail");
  await phone.field("Search for a city").fill("Rochester, MN");
  await phone.row("Minnesota").click();
  await expect(phone.button("Retry")).toBeVisible();
  await expect(phone.text("Prayer times are now for")).toHaveCount(0);
});

test("in London, Home invites a comparison, and the mosque's typed times are matched", async ({ phone }) => {
  await phone.start({ place: "London", settings: { place: null }, phone: { location: "allowed" } });
  await phone.button("Choose location").click();
  await phone.button("Use my location").click();
  await phone.button("Compare").click();
  const times = { Fajr: "624", Dhuhr: "1:00", Asr: "2.23", Maghrib: "16:12", Isha: "5:49 pm" };
  for (const [name, text] of Object.entries(times)) await phone.field(name).fill(text);
  await phone.button("Find the match").click();
  await expect(phone.text("This looks like the iqama")).toHaveCount(1);
  await phone.field("Dhuhr").fill("12:15");
  await phone.button("Find the match").click();
  await expect(phone.text("Hanafi")).toBeVisible();
  await phone.button("Use these times").click();
  await phone.restart();
  await expect(phone.text(/^2:23$/)).toBeVisible();
  await expect(phone.button("Compare")).toHaveCount(0);
});

test("Home asks about the moon for Ramadan and again for Shawwal", async ({ phone }) => {
  await phone.start({ at: "2027-02-07T16:00" });
  await expect(phone.text("begin tomorrow where you live")).toHaveCount(0);
  await phone.setClock("2027-02-07T20:00");
  await phone.button("No, not yet").click();
  await phone.setClock("2027-02-08T20:00");
  await phone.button("Yes, tomorrow").click();
  await phone.setClock("2027-02-09T20:00");
  await expect(phone.text(/\b1 Ramadan 1448/)).toBeVisible();
  await expect(phone.text("begin tomorrow where you live")).toHaveCount(0);
  await phone.setClock("2027-03-09T20:00");
  await phone.button("Yes, tomorrow").click();
  await expect(phone.text("The first of Shawwal is Wednesday 10 March")).toBeVisible();
});

test("before dawn on an unconfirmed Eid, Home asks instead of greeting, and the fast can go on", async ({ phone }) => {
  await phone.start({ at: "2027-03-09T04:00" });
  await expect(phone.text("Is today the first of Shawwal where you live?")).toBeVisible();
  await expect(phone.text("Eid Mubarak")).toHaveCount(0);
  await phone.button("No, tomorrow").click();
  await expect(phone.text(/Suhoor ends in/)).toBeVisible();
  await phone.setClock("2027-03-10T07:00");
  await expect(phone.text("Eid Mubarak")).toBeVisible();
});

test("the qibla is felt once when found, and never on a poor reading", async ({ phone }) => {
  const face = (degrees) => phone.page.getByLabel("Heading", { exact: true }).fill(String(degrees));
  await phone.start();
  await phone.button("Qibla").click();
  await phone.button("Use the compass").click();
  await phone.answerSheet();
  await expect(phone.text("Turn to your right")).toBeVisible();
  for (const degrees of [135, 140, 137]) await face(degrees);
  await expect(phone.text("You are facing the qibla")).toBeVisible();
  await face(200);
  await expect(phone.text("Turn to your left")).toBeVisible();
  await phone.choose("Compass reading", "poor");
  await face(136);
  await expect(phone.text("The compass is unsure")).toBeVisible();
  expect(await phone.count("successHaptics")).toBe(1);
  await phone.choose("Compass reading", "none");
  await expect(phone.text(/^136°$/)).toBeVisible();
});
