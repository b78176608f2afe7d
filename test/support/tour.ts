import { SAMPLE_SIZES, sampleRule } from "../../dev/sample/sampleData";

// Each step names its target by the key of its string, so that a tour runs in either language.
const by = (finder) => (key, values) => (phone) => phone[finder](phone.t(key, values)).first().click();
const [button, tab, radio, toggle, row] = ["button", "tab", "radio", "toggle", "row"].map(by);
const type = (key, text) => (phone) => phone.field(phone.t(key)).fill(text);
const control = (label, value) => (phone) => phone.choose(label, value);
const clock = (time) => (phone) => phone.setClock(`2027-01-07T${time}`);
const allow = (phone) => phone.answerSheet();
const restart = (phone) => phone.restart();
const [back, cancel, close] = ["common.back", "common.cancel", "common.close"].map((key) => button(key));

const fourRules = ["prayer", "quran", "eveningAdhkar", "morningAdhkar"].map((type, index) =>
  sampleRule(type, { type, enabled: index < 3 }),
);

/** Every screen, dialog, and empty or failed state. A journey is how the phone starts, then its stops, each with the way there. */
export const JOURNEYS = {
  onboarding: [
    { fresh: true, at: "2027-01-07T12:10" },
    {
      place: [(phone) => phone.button(phone.t(`settings.${phone.wording.language}`)).click()],
      cities: [(phone) => phone.field(phone.t("place.search")).fill(phone.wording.isRtl ? "طرابلس" : "Tripoli")],
      coordinates: [type("place.search", ""), button("place.manual"), button("place.use")],
      method: [button("place.useMine"), allow],
      methods: [row("methods.Egypt")],
      angles: [radio("methods.Custom")],
      access: [button("common.continue")],
      reminders: [button("onboarding.accessAllow"), allow],
      firstRule: [button("onboarding.remindersAllow"), allow],
    },
  ],
  empty: [
    { settings: { place: null }, phone: { notifications: "denied" } },
    {
      home: [control("Access", "denied")],
      tasks: [button("home.tasksEmpty")],
      calendar: [back, button("calendar.title")],
      usage: [back, button("usage.title")],
      prayers: [tab("usage.prayers")],
      rules: [back, tab("tabs.Rules")],
      editor: [button("rules.add"), button("common.save")],
      khatma: [back, tab("tabs.Quran")],
      pastKhatmas: [button("khatma.past")],
      dhikr: [close, tab("tabs.Dhikr")],
      dhikrHistory: [tab("dhikr.history")],
    },
  ],
  rules: [
    { rules: fourRules },
    {
      list: [tab("tabs.Rules")],
      purchase: [toggle("worship.morningAdhkar"), (phone) => phone.button(phone.t("subscription.buy")).waitFor()],
      prayer: [close, row("worship.allPrayers")],
      more: [button("editor.more"), toggle("editor.jumuah")],
      returnApps: [row("editor.returnApp")],
      delete: [radio("apps.instagram"), button("rules.delete")],
      quran: [cancel, radio("worship.quran"), radio("editor.allExcept")],
      adhkar: [radio("worship.eveningAdhkar"), radio("editor.fixedTime")],
      discard: [back],
      pause: [button("common.discard"), button("pause.title")],
      pausedAndAway: [button("pause.start"), control("Phone is in", "London"), tab("tabs.Home")],
    },
  ],
  blocks: [
    { sample: SAMPLE_SIZES.usual, at: "2027-01-07T11:51" },
    {
      adhkar: [],
      prayerNear: [radio("worship.dhuhr")],
      skip: [button("completion.cannot")],
      home: [cancel, back],
      turnOff: [tab("tabs.Rules"), toggle("worship.allPrayers")],
      cannotDelete: [cancel, row("worship.allPrayers"), button("rules.delete")],
      prayerDue: [button("common.ok"), back, tab("tabs.Home"), clock("12:05"), row("home.untilPrayed")],
      stillBlocked: [control("Calls", "fails"), button("completion.prayed")],
      released: [control("Calls", "works"), button("common.tryAgain")],
      quran: [clock("20:40"), radio("worship.quran")],
      paper: [button("quran.fromPaper"), button("khatma.log")],
    },
  ],
  worship: [
    { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
    {
      khatma: [back, tab("tabs.Quran")],
      finishDate: [button("khatma.setFinishDate")],
      pastKhatmas: [cancel, button("khatma.past")],
      logRange: [close, button("khatma.logRange")],
      surahs: [cancel, tab("quran.bySurah")],
      juz: [tab("quran.byJuz")],
      reader: [button("khatma.read", { page: 129 })],
      size: [button("quran.size")],
      goTo: [button("common.done"), button("quran.index"), tab("quran.byPage")],
      dhikr: [back, back, tab("tabs.Dhikr")],
      target: [button("dhikr.target")],
      reset: [cancel, button("dhikr.reset")],
      phrase: [cancel, button("dhikr.add"), button("common.save")],
      dhikrHistory: [cancel, tab("dhikr.history")],
      adhkar: [tab("tabs.Home"), button("worship.morningAdhkar")],
    },
  ],
  day: [
    { sample: SAMPLE_SIZES.usual, at: "2027-01-07T12:10" },
    {
      tasks: [back, button("home.tasks", { count: 6 })],
      reorder: [button("tasks.reorder")],
      newTask: [button("tasks.add"), toggle("tasks.timed"), button("common.save")],
      calendar: [cancel, button("common.discard"), back, button("calendar.title")],
      hijri: [tab("calendar.hijri")],
      usage: [back, button("usage.title")],
      prayers: [tab("usage.prayers")],
    },
  ],
  settings: [
    { rules: fourRules, entries: { "mawqut:v1:dhikr": "{" } },
    {
      damaged: [],
      top: [button("common.continue"), tab("tabs.Settings")],
      language: [(phone) => phone.radio(phone.t(phone.wording.isRtl ? "settings.en" : "settings.ar")).click()],
      location: [cancel, row("place.title")],
      prayerTimes: [back, row("prayerTimes.title")],
      colors: [back, radio("settings.indigo")],
      status: [row("status.title")],
      about: [back, row("settings.aboutDetail")],
      reset: [back, row("settings.reset")],
      resetAgain: [button("common.continue")],
      unsaved: [button("settings.keepData"), control("Storage", "writesFail"), radio("settings.plum")],
      unreadable: [control("Storage", "readsFail"), restart],
    },
  ],
};

/** Takes one journey, and awaits `atStop` with the name of each stop. */
export const travel = async (phone, journey, { language, largeText = false }, atStop) => {
  const [start, stops] = JOURNEYS[journey];
  await phone.start({ ...start, language, phone: { ...start.phone, largeText, isRtl: language === "ar" } });
  for (const [name, steps] of Object.entries(stops)) {
    for (const step of steps) await step(phone);
    // Dialogs fade in, and lists fill.
    await phone.page.waitForTimeout(400);
    await atStop(name);
  }
};
