import { expect } from "@playwright/test";

/** The page that shows. Its neighbours wait off the screen, hidden from VoiceOver. */
export const openPage = (phone) => phone.app.getByRole("article");

export const expectPage = (phone, page) =>
  expect(phone.app.getByRole("article", { name: phone.t("quran.page", { page }), exact: true })).toBeInViewport({
    ratio: 0.99,
  });

export const openReader = async (phone, page = 1) => {
  await phone.tab(phone.t("tabs.Quran")).click();
  await phone.button(phone.t("khatma.read", { page })).click();
  await expectPage(phone, page);
};

export const search = (phone, typed) => phone.app.getByRole("textbox", { name: phone.t("quran.search") }).fill(typed);

/** From the reader, to the first thing found. */
export const goTo = async (phone, typed) => {
  await phone.button(phone.t("quran.index")).click();
  await search(phone, typed);
  await phone
    .row(phone.t("quran.page", { page: "" }))
    .first()
    .click();
};

export const markPages = async (phone, first, last = first) => {
  for (let page = first; page <= last; page++) {
    await expectPage(phone, page);
    await phone.button(phone.t("quran.markRead")).click();
  }
};

export const fillRange = async (phone, from, to) => {
  await phone.field(phone.t("khatma.from")).fill(from);
  await phone.field(phone.t("khatma.to")).fill(to);
};
