import { pagesOfJuz, pagesOfSurah, startOfJuz, startOfPage } from "../../Content/Quran/divisions";
import { ayatOnPage } from "../../Content/Quran/pages";
import "../../Pages/CompletionPage/QuranCompletion";
import "../../Pages/QuranPage/QuranPage";
import { testPhone } from "../support/testPhone";
import { lookUp } from "../../Content/Quran/lookUp";

jest.useFakeTimers();
jest.mock("../../Content/Quran/text.json", () => {
  globalThis.wasTextEvaluated = true;
  return jest.requireActual("../../Content/Quran/text.json");
});

test("the text is evaluated by the first page shown, not by launch, the screens' modules or the lists", async () => {
  await testPhone().launch();
  for (const find of [pagesOfJuz, pagesOfSurah, startOfJuz, startOfPage]) find(2);
  lookUp("Baqara 255");
  expect(globalThis.wasTextEvaluated).toBeUndefined();
  ayatOnPage(1);
  expect(globalThis.wasTextEvaluated).toBe(true);
});
