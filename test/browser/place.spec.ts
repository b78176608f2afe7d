import { expect, sampleRule, test } from "./preview";

test("a city found in Arabic can be renamed, and brings its country's method and a time-zone warning", async ({
  phone,
}) => {
  const { t } = phone;
  await phone.start({ fresh: true, language: "ar", phone: { isRtl: true } });
  await phone.button("العربية").click();
  await phone.field(t("place.search")).fill("كراتشى");
  await phone.row("باكستان").click();
  await expect(phone.text(t("place.otherZone"))).toBeVisible();
  await expect(phone.field(t("place.name"))).toHaveValue("كراتشي");
  await phone.field(t("place.name")).fill("بيتنا");
  await phone.button(t("place.use")).click();
  await expect(phone.text("بيتنا")).toBeVisible();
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
  await expect(phone.text(/minutes? · Mecca/)).toBeVisible();
  await expect(phone.text("Have you travelled?")).toHaveCount(0);
});

test("a fix over 50 km away offers the update once, and the place can be kept", async ({ phone }) => {
  await phone.start({ phone: { location: "allowed", place: "Alexandria" } });
  await phone.button("Keep it").click();
  await phone.restart();
  await expect(phone.text(/· Cairo/)).toBeVisible();
  await expect(phone.text("Have you travelled?")).toHaveCount(0);
});

test("adjustments, custom angles and the night rule change the times as they are set", async ({ phone }) => {
  await phone.start({ place: "London", at: "2027-05-29T09:00" });
  await expect(phone.text("Estimated: Fajr and Isha.")).toBeVisible();
  await phone.tab("Settings").click();
  await phone.row("Muslim World League").click();
  await phone.button("Increase: Dhuhr").click({ clickCount: 2 });
  await expect(phone.text(/^1:01$/)).toBeVisible();

  await phone.row("By the method’s angle").click();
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
