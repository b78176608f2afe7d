import { ayatOnPage } from "../../Content/Quran/pages";
import { READING_SIZE } from "../../Theme";
import { expectPage, goTo, markPages, openPage, openReader, search } from "../support/mushaf";
import { byPages, readUpTo } from "../support/quranRules";
import { expect, test } from "./preview";

const drag = async ({ page }, distance) => {
  const { x, y, width, height } = await page.locator("main.phone").boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 8 });
};
const swipe = (phone, distance) => drag(phone, distance).then(() => phone.page.mouse.up());

const ornament = (phone, number) => openPage(phone).getByText(`\u06DD${number}`, { exact: true });
const pointAt = async (locator, options) => {
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().mouse.click(x + width / 2, y + height * 0.6, options);
};

/** Runs in the page: turns through the mushaf, and names each page whose text wraps, leaves it, or is not justified. */
const misfitsIn = async (next) => {
  const misfits = [];
  let height;
  for (let page = 1; page <= 604; page++, next.click()) {
    let article;
    while (!(article = document.querySelector(`article[aria-label="Page ${page}"]:not([aria-hidden="true"])`))) {
      await new Promise(requestAnimationFrame);
    }
    // When the controls wrap, the page is fitted again once it has been measured.
    if (height !== article.offsetHeight)
      for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
    height = article.offsetHeight;
    const paper = article.firstElementChild.getBoundingClientRect();
    const lines = [...article.firstElementChild.children].map((line) => {
      const boxes = [...line.querySelectorAll("[dir]")].map((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        return { ink: range.getBoundingClientRect(), room: parseFloat(getComputedStyle(text).lineHeight) };
      });
      const [left, right] = [
        Math.min(...boxes.map(({ ink }) => ink.left)),
        Math.max(...boxes.map(({ ink }) => ink.right)),
      ];
      const { top, bottom, width } = line.getBoundingClientRect();
      const isInside =
        left > paper.left + 6 && right < paper.right - 6 && top >= paper.top && bottom <= paper.bottom + 1;
      return {
        fits: isInside && boxes.every(({ ink, room }) => ink.height < room + 2),
        isFull: right - left > width - 10,
      };
    });
    if (
      !lines.every(({ fits }) => fits) ||
      (page > 2 && lines.filter(({ isFull }) => isFull).length < (page < 582 ? 11 : 5))
    )
      misfits.push(page);
  }
  return misfits;
};

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [430, 932],
]) {
  test(`no printed page overflows at ${width} px`, async ({ phone, page }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await phone.start();
    await openReader(phone);
    expect(await phone.button("Next page").evaluate(misfitsIn)).toEqual([]);
    await expect(phone.button("Next page")).toBeDisabled();
  });
}

for (const language of ["en", "ar"]) {
  test(`the page follows the finger from left to right, marks nothing, and resumes (${language})`, async ({
    phone,
  }) => {
    const { t } = phone;
    await phone.start({ language });
    await openReader(phone);
    const [next, previous] = [phone.button(t("quran.next")), phone.button(t("quran.previous"))];
    await expect(previous).toBeDisabled();
    expect((await next.boundingBox()).x).toBeLessThan((await previous.boundingBox()).x);
    await swipe(phone, -120);
    await next.click();
    await expectPage(phone, 2);

    await drag(phone, 140);
    await expect(phone.app.locator("article").last()).toBeInViewport({ ratio: 0.25 });
    await phone.page.mouse.up();
    await expectPage(phone, 3);
    await swipe(phone, 120);
    await expectPage(phone, 4);
    await swipe(phone, -120);
    await expectPage(phone, 3);
    await expect(next).toBeVisible();

    await phone.restart();
    await openReader(phone, 3);
    expect((await phone.stored("khatma")).pages).toEqual({});
  });
}

test("a tap hides the controls and brings them back, in a block too", async ({ phone }) => {
  await phone.start({ rules: [byPages("q", 2)], at: "2027-01-07T20:35", documents: readUpTo(2) });
  const share = async () =>
    (await openPage(phone).boundingBox()).height / (await phone.page.locator("main.phone").boundingBox()).height;
  expect(await share()).toBeGreaterThan(0.68);
  await openPage(phone).click();
  for (const name of ["Back", "Mark read", "Log pages"]) await expect(phone.button(name)).toBeHidden();
  expect(await share()).toBeGreaterThan(0.84);
  await openPage(phone).click();
  await expect(phone.button("Mark read")).toBeVisible();
});

test("“Mark read” turns the page, acts once on a double tap, and can be undone", async ({ phone }) => {
  await phone.start();
  await openReader(phone);
  await phone.button("Mark read").dblclick();
  await expectPage(phone, 2);
  await expect.poll(async () => Object.keys((await phone.stored("khatma"))?.pages ?? {})).toEqual(["1"]);
  await phone.button("Undo the last pages marked").click();
  await expectPage(phone, 1);
  await expect.poll(async () => (await phone.stored("khatma")).pages).toEqual({});
});

test("looking back or reading elsewhere leaves the khatma, until “Continue from here”", async ({ phone }) => {
  await phone.start({ documents: readUpTo(40) });
  await openReader(phone, 41);
  await phone.button("Previous page").click();
  await goTo(phone, "kahf");
  await markPages(phone, 293, 294);
  await phone.button("Back").click();
  await expect(phone.button("Read page 41")).toBeVisible();
  await expect(phone.text("42 of 604 pages")).toBeVisible();

  await phone.row("last opened").click();
  await expectPage(phone, 295);
  await phone.button("Continue from here").click();
  await phone.button("Next page").click();
  await phone.button("Back").click();
  await expect(phone.button("Read page 296")).toBeVisible();
});

test("holding an ayah gives its meaning, Copy and a bookmark, which the Quran tab lists", async ({
  phone,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.start();
  await openReader(phone);
  const { text } = ayatOnPage(1)[1];
  await phone.page.waitForTimeout(400);
  await pointAt(openPage(phone).getByText(text), { delay: 800 });
  await expect(phone.dialog).toContainText("Praise be to God, Lord of the Worlds.");
  await phone.radio("Pickthall").click();
  await expect(phone.dialog).toContainText("Praise be to Allah, Lord of the Worlds,");
  await phone.button("Copy").click();
  await expect(phone.dialog).toContainText("Copied");
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(`${text}\n[Al-Fatiha 2]`);
  await phone.button("Bookmark").click();

  await phone.button("Close").click();
  await phone.restart();
  await phone.tab("Quran").click();
  await phone.button("Remove bookmark: Al-Fatiha 2").click();
  await expect(phone.text("No bookmarks yet")).toBeVisible();
  await phone.button("Undo").click();
  await phone.row("Al-Fatiha 2").click();
  await phone.button("Show the meaning").click();
  await expect(openPage(phone).getByText("Praise be to Allah")).toBeInViewport();
});

test("Juz 7 opens with 5:82 in view, in each view", async ({ phone }) => {
  await phone.start({ settings: { readingSize: 32 } });
  await phone.tab("Quran").click();
  await phone.tab("Juz").click();
  await phone.row("Juz 7").click();
  await expectPage(phone, 121);
  await expect(ornament(phone, "٧٧")).not.toBeInViewport();
  for (const view of ["Meaning", "Printed page", "Flowing text"]) {
    await phone.button("View and text size").click();
    await phone.radio(view).click();
    await phone.button("Done").click();
    // The star that opens 5:82.
    await expect(openPage(phone).getByText("\u06DE", { exact: true })).toBeInViewport({ ratio: 0.9 });
  }
});

test("a surah that begins at the foot of a flowing page keeps its name", async ({ phone, page }) => {
  await phone.start({ documents: { reading: { timers: {}, view: "flowing" } } });
  await openReader(phone);
  await goTo(phone, "An-Nas");
  await expect(phone.heading("سورة الناس")).toBeInViewport();
  await page.waitForTimeout(600);
  await expect(phone.heading("An-Nas")).toBeVisible();
});

test("large text flows, and reopens at the same ayah", async ({ phone, page }) => {
  await phone.start({ settings: { readingSize: READING_SIZE.max }, documents: readUpTo(2) });
  await openReader(phone, 3);
  await expect(ornament(phone, "٦")).toHaveCSS("font-size", `${READING_SIZE.max}px`);
  await page.waitForTimeout(300);
  await ornament(phone, "١٢").evaluate((element) => element.scrollIntoView({ block: "center" }));
  await page.waitForTimeout(600);
  await expect(ornament(phone, "١٢")).toBeInViewport();
  await phone.restart();
  await openReader(phone, 3);
  await expect(ornament(phone, "١١")).toBeInViewport();
  await expect(ornament(phone, "٨")).not.toBeInViewport();
});

test("search opens an ayah from its words, and says plainly what does not exist", async ({ phone, page }) => {
  const fetched = [];
  page.on("request", (request) => fetched.push(request.url()));
  await phone.start();
  await phone.tab("Quran").click();
  await expect(phone.button("Read page 1")).toBeVisible();
  expect(fetched.join()).not.toMatch(/itani|pickthall|jalalayn|folded/);
  for (const [typed, message] of [
    ["2:300", "Al-Baqara has 286 ayat."],
    ["surah 115", "There is no such surah. They run from 1 to 114."],
    ["605", "There is no such page. They run from 1 to 604."],
    ["xylophone", "Nothing matches."],
  ]) {
    await search(phone, typed);
    await expect(phone.text(message)).toBeVisible();
  }
  expect(fetched.join()).toMatch(/itani/);
  await search(phone, "Moses");
  await expect(async () => {
    await phone.row("Moses").last().scrollIntoViewIfNeeded();
    await expect(phone.text("These are the first 100")).toBeVisible({ timeout: 200 });
  }).toPass();
  await search(phone, "Noah");
  await expect(phone.row("Aal-i-Imran 33")).toBeInViewport();
  await search(phone, "لا إكراه في الدين");
  await phone.row("Al-Baqara 256").click();
  await expectPage(phone, 42);
});

test("an ayah found by its English opens with its meaning, once", async ({ phone }) => {
  await phone.start();
  await phone.tab("Quran").click();
  await search(phone, "no compulsion in religion");
  await phone.row("Al-Baqara 256").click();
  await expect(phone.dialog).toContainText("There shall be no compulsion in religion");
  await phone.button("Close").click();
  await phone.button("Go to").click();
  await phone.button("Back").click();
  await expectPage(phone, 42);
  await expect(phone.dialog).toHaveCount(0);
});

test("the basmala stands where it belongs, with its shadda on page 597", async ({ phone }) => {
  await phone.start();
  await openReader(phone);
  for (const [page, plain, doubled] of [
    [187, 0, 0],
    [597, 1, 1],
    [604, 3, 0],
  ]) {
    await goTo(phone, String(page));
    await expectPage(phone, page);
    await expect(openPage(phone).getByText(/^\u0628\u0650\u0633\u0652\u0645/)).toHaveCount(plain);
    await expect(openPage(phone).getByText(/^\u0628\u0651\u0650\u0633\u0652\u0645/)).toHaveCount(doubled);
  }
});

test.describe("with a finger", () => {
  test.use({ hasTouch: true, viewport: { width: 390, height: 844 } });

  test("a hold opens an ayah, a swipe turns the page, and one from the edge goes back", async ({
    phone,
    page,
    context,
  }) => {
    await phone.start({ documents: readUpTo(2) });
    await openReader(phone, 3);
    const session = await context.newCDPSession(page);
    const touch = async (from, to, y) => {
      for (let step = 0; step <= 10; step++) {
        const touchPoints = [{ x: from + ((to - from) * step) / 10, y }];
        await session.send("Input.dispatchTouchEvent", { type: step ? "touchMove" : "touchStart", touchPoints });
        await page.waitForTimeout(80);
      }
      await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
      await page.waitForTimeout(400);
    };

    await touch(200, 200, 110);
    await phone.button("Close").click();
    await page.waitForTimeout(400);
    await touch(100, 250, 400);
    await expectPage(phone, 4);
    await touch(6, 200, 400);
    await expect(phone.button("Read page 4")).toBeVisible();
  });
});
