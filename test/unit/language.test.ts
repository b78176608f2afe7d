import * as subjects from "../../Language/strings";

// As on Hermes, which lacks these or gets them wrong.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat"]) delete Intl[name];
delete Intl.DateTimeFormat.prototype.formatToParts;

const { wordingFor } = jest.requireActual("../../Language/wording");
const ar = wordingFor({ language: "ar", digits: "arabic", uses24Hour: false });
const en = wordingFor({ language: "en", digits: "western", uses24Hour: false });

test("Arabic counts take their own plural forms and digits", () => {
  expect([1, 2, 3, 11, 125].map(ar.duration)).toEqual(["دقيقة", "دقيقتين", "٣ دقائق", "١١ دقيقة", "ساعتين و٥ دقائق"]);
  expect([1, 60, 61].map(en.duration)).toEqual(["1 minute", "1 hour", "1 hour and 1 minute"]);
});

test("dates and times follow the language, the digits and the phone's clock", () => {
  expect([ar.date("2027-01-07", "full"), ar.clock("14:05"), en.clock("00:05")]).toEqual([
    "٧ يناير ٢٠٢٧",
    "٢:٠٥\u00A0م",
    "12:05\u00A0AM",
  ]);
  expect(wordingFor({ language: "ar", digits: "western", uses24Hour: true }).clock("14:05")).toBe("14:05");
});

test.each(["<b>&amp;</b>", "{{count}} {{limit}}", "$t(common.back)", "$& $1", "ورد 7 🌙"])(
  "the user's text %j stays as typed",
  (rule) => {
    expect(ar.t("subscription.limit", { rule, limit: 3 })).toContain(`«${rule}»`);
  },
);

test("no Arabic string holds a Latin letter, or a value that its English lacks", () => {
  const names = (text) => text.match(/{{\w+}}/g) ?? [];
  const faulty = Object.entries(subjects).flatMap(([subject, both]) =>
    Object.entries(both.ar).flatMap(([key, text]) => {
      const english = both.en[key.replace(/_(zero|one|two|few|many)$/, "_other")];
      const isFaulty =
        /[A-Za-z]/.test(text.replace(/{{\w+}}|^English$/g, "")) || names(text).some((name) => !english.includes(name));
      return isFaulty ? [`${subject}.${key}`] : [];
    }),
  );
  expect(faulty).toEqual([]);
});
