import { expect, test } from "./preview";

const [DAY, NIGHT] = ["rgb(10, 108, 110)", "rgb(12, 36, 37)"];
const expectBar = (phone, color) => expect(phone.app.getByRole("tablist")).toHaveCSS("background-color", color);

test("by default the app goes dark with the phone", async ({ phone, page }) => {
  await phone.start();
  await expectBar(phone, DAY);
  await page.emulateMedia({ colorScheme: "dark" });
  await expectBar(phone, NIGHT);
});

test("it can be dark from Maghrib to sunrise, and changes while it is open", async ({ phone }) => {
  await phone.start({ at: "2027-01-07T17:10" });
  await phone.tab("Settings").click();
  await phone.row("Appearance").click();
  await phone.radio("Maghrib to sunrise").click();
  await phone.restart();
  await expectBar(phone, DAY);
  for (const [at, color] of [
    ["07T17:12", NIGHT],
    ["08T06:49", NIGHT],
    ["08T06:53", DAY],
  ]) {
    await phone.setClock(`2027-01-${at}`);
    await expectBar(phone, color);
  }
});

test("Always and Never ignore the phone", async ({ phone, page }) => {
  await phone.start({ settings: { appearance: "night" } });
  await expectBar(phone, NIGHT);
  await page.emulateMedia({ colorScheme: "dark" });
  await phone.tab("Settings").click();
  await phone.row("Appearance").click();
  await phone.radio("Never").click();
  await phone.button("Back").click();
  await expectBar(phone, DAY);
});
