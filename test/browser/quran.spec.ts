import { span } from "../../Content/Quran/divisions";
import { ayatOnPage, basmala } from "../../Content/Quran/pages";
import { INSTALLED } from "../../dev/phone/apps";
import { khatma } from "../../Redux/slices/khatma";
import { READING_SIZE } from "../../Theme";
import { expect, sampleRule, test } from "./preview";

const DURING = "2027-01-07T20:35";
const timed = sampleRule("timed", { type: "quran", durationMinutes: 2 });
const paged = sampleRule("paged", { type: "quran", durationMinutes: null, pageTarget: 2 });

const expectPage = (phone, page) => expect(phone.text(ayatOnPage(page).at(-1).text)).toBeVisible();
const pagesStored = async (phone) => Object.keys((await phone.stored("khatma"))?.pages ?? {});

const openReader = async (phone, page = 1) => {
  await phone.tab(phone.t("tabs.Quran")).click();
  await phone.button(phone.t("khatma.read", { page })).click();
};

const goToPage = async (phone, typed) => {
  await phone.button("Go to").click();
  await phone.tab("Page").click();
  await phone.field("Page number").fill(typed);
  await phone.button("Open").click();
};

const swipe = async ({ page }, distance) => {
  const { x, y, width, height } = await page.locator("main.phone").boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
  await page.mouse.up();
};

for (const language of ["en", "ar"]) {
  test(`acceptance 4: a 2-minute timer completes the block, and the app opens (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language, rules: [timed], at: DURING });
    await expectPage(phone, 1);
    await phone.press("+1 min");
    await phone.openApp("instagram");
    await phone.shield.getByRole("button", { name: t("shield.open") }).click();
    await phone.press("+1 min");
    await expect(phone.text(t("completion.released"))).toBeVisible();
    await expectPage(phone, 1);
    await expect.poll(async () => (await phone.stored("occurrences")).live[0].state).toBe("completed");
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
  });

  test(`acceptance 5: logging pages 10–11 completes a 2-page rule, and the khatma shows 2 of 604 (${language})`, async ({
    phone,
  }) => {
    const { t } = phone;
    await phone.start({ language });
    await phone.tab(t("tabs.Rules")).click();
    await phone.button(t("rules.add")).click();
    await phone.radio(t("worship.quran")).click();
    await phone.radio(t("editor.byPages")).click();
    await phone.row(t("editor.selectedPick")).click();
    await phone.pickApps("instagram");
    await phone.button(t("common.save")).click();

    await phone.setClock(DURING);
    await phone.openApp("instagram");
    await phone.shield.getByRole("button", { name: t("shield.open") }).click();
    await expect(phone.text(t("quran.pagesLeft", { count: 2 }))).toBeVisible();
    await phone.button(t("quran.fromPaper")).click();
    await phone.field(t("khatma.from")).fill(phone.wording.n(10));
    await phone.field(t("khatma.to")).fill(phone.wording.n(11));
    await phone.button(t("khatma.log")).click();
    await expect(phone.text(t("completion.released"))).toBeVisible();
    await phone.button(t("common.done")).click();
    await phone.tab(t("tabs.Quran")).click();
    await expect(phone.text(t("khatma.progress", { read: 2, total: 604 }))).toBeVisible();
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
  });

  test(`acceptance 6: Quran Mode shields every app except Messages (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language });
    await phone.tab(t("tabs.Rules")).click();
    await phone.button(t("rules.add")).click();
    await phone.radio(t("worship.quran")).click();
    await phone.radio(t("editor.allExcept")).click();
    await phone.row(t("editor.allExceptPick")).click();
    await phone.pickApps("messages");
    await phone.button(t("common.save")).click();

    await phone.setClock(DURING);
    for (const app of INSTALLED) {
      await phone.openApp(app);
      if (app === "messages" || app === "phone") await expect(phone.openedApp(app)).toBeVisible();
      else await expect(phone.shield).toContainText(t("worship.quranMode"));
    }
  });

  test(`pages turn right to left, browsing marks nothing, and the reader resumes (${language})`, async ({ phone }) => {
    const { t } = phone;
    await phone.start({ language });
    await openReader(phone);
    const [next, previous] = [phone.button(t("quran.next")), phone.button(t("quran.previous"))];
    await expect(previous).toBeDisabled();
    expect((await next.boundingBox()).x).toBeLessThan((await previous.boundingBox()).x);
    await swipe(phone, -120);
    await next.click();
    await expectPage(phone, 2);
    await swipe(phone, 120);
    await expectPage(phone, 3);
    await swipe(phone, 120);
    await expectPage(phone, 4);
    await swipe(phone, -120);
    await expectPage(phone, 3);

    await phone.restart();
    await openReader(phone, 3);
    await expectPage(phone, 3);
    expect(await pagesStored(phone)).toEqual([]);
  });
}

test("the timer pauses away from Completion, ignores the clock and survives a restart", async ({ phone }) => {
  const hourLeft = phone.text(/^(60:00|5[89]:\d\d) left to read/);
  await phone.start({ rules: [{ ...timed, durationMinutes: 65 }], at: DURING });
  await expectPage(phone, 1);
  expect(await phone.count("awake")).toBe(1);
  await phone.press("+5 min");
  await expect(hourLeft).toBeVisible();

  await phone.setClock("2027-01-07T22:00");
  await phone.openApp("youtube");
  await phone.press("+5 min");
  await phone.openApp("mawqut");
  await phone.button("Back").click();
  await expect.poll(() => phone.count("awake")).toBe(0);
  await openReader(phone);
  await phone.press("+5 min");
  await phone.restart();
  await expect(hourLeft).toBeVisible();
});

test("a Quran block can be skipped", async ({ phone }) => {
  await phone.start({ rules: [paged], at: DURING });
  await phone.button("I can’t right now").click();
  await phone.press("+1 min");
  await phone.button("Skip and unblock").click();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
});

test("a block that reaches page 604 goes on into a new khatma", async ({ phone }) => {
  const pages = Object.fromEntries(span(1, 603).map((page) => [page, 0]));
  const documents = { khatma: { ...khatma.getInitialState(), startedAt: 0, pages } };
  await phone.start({ rules: [paged], at: DURING, documents });
  await expectPage(phone, 604);
  await phone.button("Mark read").click();
  await expectPage(phone, 1);
  await phone.button("Start new khatma").click();
  await expect(phone.text("1 page left to read")).toBeVisible();
  await phone.button("Mark read").click();
  await expect(phone.text("Your apps are open again")).toBeVisible();
  await expect.poll(() => pagesStored(phone)).toEqual(["1"]);
});

test("“Mark read” turns the page, acts once on a double tap, and can be undone", async ({ phone }) => {
  await phone.start();
  await openReader(phone);
  await phone.button("Mark read").dblclick();
  await expectPage(phone, 2);
  await expect.poll(() => pagesStored(phone)).toEqual(["1"]);
  await phone.button("Undo the last page marked").click();
  await expectPage(phone, 1);
  await expect.poll(() => pagesStored(phone)).toEqual([]);
});

test("the reader jumps by surah, juz and page, with the basmala where it belongs", async ({ phone }) => {
  await phone.start();
  await phone.tab("Quran").click();
  await phone.tab("Surah").click();
  await phone.row("Al-Ma'ida").click();
  await expect(phone.heading("Al-Ma'ida")).toBeVisible();
  await expect(phone.heading("سورة المائدة")).toBeInViewport();
  await expect(phone.text(ayatOnPage(106)[0].text)).not.toBeInViewport({ ratio: 0.1 });

  await phone.button("Go to").click();
  await phone.tab("Juz").click();
  await phone.row("Al-Baqara 253").click();
  await expect(phone.text("Juz 3 · Page 42")).toBeVisible();

  for (const [page, basmalas] of [
    [1, 1],
    [187, 0],
    [604, 3],
  ]) {
    await goToPage(phone, String(page));
    await expectPage(phone, page);
    await expect(phone.text(basmala())).toHaveCount(basmalas);
  }
  await expect(phone.button("Next page")).toBeDisabled();
});

test("a page that does not exist is refused beside its field", async ({ phone }) => {
  await phone.start();
  await openReader(phone);
  await goToPage(phone, "605");
  await expect(phone.app.getByRole("alert")).toHaveText("Enter a whole number from 1 to 604.");
  await phone.field("Page number").fill(" ۵۰ ");
  await phone.button("Open").click();
  await expectPage(phone, 50);
});

test("the reader's text can be made larger", async ({ phone }) => {
  await phone.start();
  await openReader(phone);
  await phone.button("Text size").click();
  const slider = phone.dialog.getByRole("slider");
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 2, y: height / 2 } });
  await phone.button("Done").click();
  await expect(phone.text(basmala())).toHaveCSS("font-size", `${READING_SIZE.max}px`);
});

test("a timed block that starts under a reader offers its timer", async ({ phone }) => {
  await phone.start({ rules: [sampleRule("q", { type: "quran", durationMinutes: 2 })] });
  await phone.tab("Quran").click();
  await phone.button("Read page 1").click();
  await phone.press("Next block");
  await phone.row("Tap to start your reading’s timer").click();
  await expect(phone.text("left to read")).toBeVisible();
});
