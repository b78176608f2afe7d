import { expect, sampleRule, test } from "./preview";

const dhuhrRule = sampleRule("dhuhr", { prayers: ["dhuhr"], leadMinutes: 15 });

for (const language of ["en", "ar"]) {
  test(`acceptance 2: a Dhuhr rule with 15 lead minutes shields its app 10 minutes before Dhuhr (${language})`, async ({
    phone,
  }) => {
    const { t } = phone;
    await phone.start({ language });
    await phone.addRule(t("worship.allPrayers"));
    for (const prayer of ["fajr", "asr", "maghrib", "isha"]) await phone.checkbox(t(`worship.${prayer}`)).click();
    await phone.inRow(t("editor.starts"), () => phone.field(t("editor.lead")).fill(phone.wording.n(15)));
    await phone.button(t("common.save")).click();
    await phone.pickApps("instagram");
    await expect(phone.toggle(t("worship.dhuhr"))).toBeChecked();

    await phone.setClock("2027-01-07T11:45");
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
    await phone.setClock("2027-01-07T11:51");
    await expect(phone.shield).toContainText(t("worship.dhuhr"));
    await phone.openApp("youtube");
    await expect(phone.openedApp("youtube")).toBeVisible();
  });

  test(`acceptance 3: "I prayed" waits for Dhuhr, then lifts the shield with a toast (${language})`, async ({
    phone,
  }) => {
    const { t } = phone;
    await phone.start({ language, rules: [dhuhrRule], at: "2027-01-07T11:51" });
    await phone.openApp("instagram");
    await phone.shield.getByRole("button", { name: t("shield.open") }).click();
    await expect(phone.button(t("completion.prayed"))).toBeDisabled();

    await phone.press("Next prayer");
    await phone.button(t("completion.prayed")).click();
    await expect(phone.text(t("completion.released"))).toBeVisible();
    await expect(phone.text(t("completion.switchBack"))).toBeVisible();
    await phone.openApp("instagram");
    await expect(phone.openedApp("instagram")).toBeVisible();
  });
}

test("acceptance 9: after access is revoked, rules show that it is needed", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule], at: "2027-01-07T11:51" });
  await phone.button("Back").click();
  await phone.tab("Rules").click();
  await expect(phone.text("blocking now")).toBeVisible();
  await phone.openApp("instagram");
  await phone.choose("Access", "notDetermined");
  await expect(phone.openedApp("instagram")).toBeVisible();
  await phone.openApp("mawqut");
  await expect(phone.text("Inactive – access needed")).toBeVisible();

  await phone.button("Grant access").click();
  await phone.answerSheet();
  await phone.row("Inactive – choose its apps again").click();
  await phone.button("Save").click();
  await phone.pickApps("instagram");
  await expect(phone.text("blocking now")).toBeVisible();
});

test("opening the app during a block lands on Completion, which can be left", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule], at: "2027-01-07T12:10" });
  await expect(phone.heading("It is time for Dhuhr")).toBeVisible();
  await phone.button("Back").click();
  await expect(phone.tab("Home")).toHaveAttribute("aria-selected", "true");
  await phone.row("Your apps wait until you have prayed").click();
  await expect(phone.button("I prayed")).toBeEnabled();
});

test("one “I prayed” completes every rule for that prayer", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule, sampleRule("all")], at: "2027-01-07T12:10" });
  await phone.button("I prayed").click();
  await phone.button("Done").click();
  await expect(phone.checkbox("Dhuhr · Prayed")).toBeChecked();
  await phone.openApp("instagram");
  await expect(phone.openedApp("instagram")).toBeVisible();
});

test("“I can’t right now” waits ten seconds, then skips that one block", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule], at: "2027-01-07T11:51" });
  await phone.button("I can’t right now").click();
  await phone.setClock("2027-01-07T11:55");
  await expect(phone.button(/Take a breath/)).toBeDisabled();
  await phone.press("+1 min");
  await phone.button("Skip and unblock").click();
  await phone.button("Done").click();
  await expect(phone.row("Dhuhr")).toContainText("Skipped");
  await phone.press("Next day");
  await expect(phone.text("Apps blocked for Jumu’ah")).toBeVisible();
});

for (const behaviour of ["fails", "hangs"]) {
  test(`a lift that ${behaviour} says “Still blocked” until it is tried again`, async ({ phone }) => {
    await phone.start({ rules: [dhuhrRule], at: "2027-01-07T12:10" });
    await phone.choose("Calls", behaviour);
    await phone.button("I prayed").click();
    await expect(phone.text("Still blocked")).toBeVisible();
    await expect(phone.text("Your apps are open again")).toHaveCount(0);
    await phone.choose("Calls", "works");
    await phone.button("Try again").click();
    await expect(phone.text("Your apps are open again")).toBeVisible();
  });
}

test("a rule that could not be scheduled is kept, is not shown as blocking, and is retried", async ({ phone }) => {
  await phone.start({ rules: [{ ...dhuhrRule, enabled: false }], at: "2027-01-07T12:10" });
  await phone.choose("Calls", "fails");
  await phone.tab("Rules").click();
  await phone.toggle("Dhuhr").click();
  await expect(phone.text("Blocking could not be updated")).toBeVisible();
  await expect(phone.text("Not confirmed by iOS")).toBeVisible();
  await phone.choose("Calls", "works");
  await phone.press("+1 min");
  await expect(phone.text("blocking now")).toBeVisible();
});

test("the toast opens the app that the rule names, and explains when it cannot", async ({ phone }) => {
  const rules = [
    { ...dhuhrRule, returnApp: "instagram" },
    sampleRule("asr", { prayers: ["asr"], returnApp: "snapchat" }),
  ];
  await phone.start({ rules, at: "2027-01-07T12:10" });
  await phone.button("I prayed").click();
  await phone.button("Back to Instagram").click();
  await expect(phone.openedApp("instagram")).toBeVisible();

  await phone.press("Next prayer");
  await phone.openApp("mawqut");
  await phone.button("I prayed").click();
  await phone.button("Back to Snapchat").click();
  await expect(phone.text("Snapchat could not be opened")).toBeVisible();
  await expect(phone.text("use the app switcher")).toBeVisible();
});

test("a toast's button stays where it first shows", async ({ phone, page }) => {
  await phone.start({ rules: [{ ...dhuhrRule, returnApp: "instagram" }], at: "2027-01-07T12:10" });
  const heights = page.evaluate(async () => {
    const seen = [];
    while (seen.length < 20) {
      await new Promise(requestAnimationFrame);
      const button = document.querySelector('[data-testid="toastAnimatedContainer"] button');
      if (button) seen.push(Math.round(button.getBoundingClientRect().y));
    }
    return [...new Set(seen)];
  });
  await phone.button("I prayed").click();
  expect(await heights).toHaveLength(1);
});

test("a dialog that was left open keeps its choices, and the block comes once it is closed", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule] });
  await phone.tab("Rules").click();
  await phone.button("Pause rules").click();
  await phone.checkbox("Quran rules").click();
  await phone.openApp("instagram");
  await phone.press("Next prayer");
  await phone.shield.getByText("Open the app to complete").click();
  await expect(phone.checkbox("Quran rules")).toBeChecked();
  await phone.button("Cancel").click();
  await expect(phone.heading("It is time for Dhuhr")).toBeVisible();
});

test("the shield leads to the new block, not to the Quran block that was finished before it", async ({ phone }) => {
  const quran = sampleRule("q", { type: "quran", startTime: "08:00", durationMinutes: null, pageTarget: 1 });
  await phone.start({ rules: [dhuhrRule, quran] });
  await phone.button("Mark read").click();
  await phone.openApp("instagram");
  await phone.press("Next prayer");
  await phone.shield.getByText("Open the app to complete").click();
  await expect(phone.button("I prayed")).toBeEnabled();
});

test("a shield left by a plan that could not be replaced leads to Try again", async ({ phone }) => {
  await phone.start({ rules: [dhuhrRule] });
  await phone.planned();
  await phone.choose("Calls", "fails");
  await phone.tab("Rules").click();
  await phone.toggle("Dhuhr").click();
  await phone.openApp("instagram");
  await phone.press("Next prayer");
  await phone.shield.getByText("Open the app to complete").click();
  await expect(phone.heading("Blocking could not be updated")).toBeVisible();
  await expect(phone.button("Try again")).toBeEnabled();
});

test("blocks that run together can be skipped with one wait", async ({ phone }) => {
  await phone.start({
    rules: [sampleRule("all"), sampleRule("evening", { type: "eveningAdhkar" })],
    at: "2027-01-07T15:00",
  });
  await phone.button("I can’t right now").click();
  await phone.toggle("Skip every running block").click();
  await phone.press("+1 min");
  await phone.button("Skip and unblock").click();
  await expect(phone.text("Your apps are open again")).toBeVisible();
});

test("after access returns, each rule is named and asks for its own apps", async ({ phone }) => {
  const allowList = sampleRule("q", { type: "quran", scope: "allExcept", name: "Wird" });
  await phone.start({ rules: [dhuhrRule, sampleRule("a", { type: "eveningAdhkar" }), allowList] });
  await phone.planned();
  await phone.quit();
  for (const status of ["denied", "approved"]) await phone.choose("Access", status);
  await phone.openApp("mawqut");
  for (const [name, app] of [
    ["Dhuhr", "instagram"],
    ["Evening adhkar", "youtube"],
    ["Wird", "messages"],
  ]) {
    await expect(phone.text(`“${name}” blocks nothing`)).toBeVisible();
    await phone.button("Edit rule").click();
    await expect(phone.text("iOS has forgotten this rule’s apps")).toBeVisible();
    await phone.button("Save").click();
    await phone.pickApps(app);
  }
  await expect
    .poll(async () => (await phone.stored("rules")).list.flatMap((rule) => JSON.parse(rule.appSelectionToken).apps))
    .toEqual(["instagram", "youtube", "messages"]);
});

test("Grant access and the app picker say so when a call hangs, and work at the next try", async ({ phone }) => {
  await phone.start();
  await phone.choose("Access", "denied");
  await expect(phone.button("Grant access")).toBeVisible();
  await phone.choose("Calls", "hangs");
  await phone.button("Grant access").click();
  await expect(phone.text("iOS did not give access")).toBeVisible();
  await phone.choose("Calls", "works");
  await phone.button("Grant access").click();
  await phone.answerSheet();

  await phone.addRule("All five prayers");
  await phone.choose("Calls", "hangs");
  await phone.button("Save").click();
  await expect(phone.text("iOS could not show its list of apps")).toBeVisible();
  await phone.choose("Calls", "works");
  await phone.button("Save").click();
  await phone.pickApps("instagram");
  await expect(phone.toggle("All five prayers")).toBeChecked();
});

test("a prayer is confirmed before the block that follows, with its stars, the tasbih and a changing ayah", async ({
  phone,
}) => {
  await phone.start({
    rules: [sampleRule("all"), sampleRule("evening", { type: "eveningAdhkar" })],
    at: "2027-01-07T15:00",
  });
  const ayah = () => phone.app.getByText(/[\u0671]/).textContent();
  const atAsr = await ayah();
  await phone.button("I prayed").click();
  await expect(phone.heading("May Allah accept it")).toBeVisible();
  await expect(phone.app.getByRole("checkbox", { checked: true })).toHaveAccessibleName("Asr · Prayed");
  await phone.button(phone.t("dhikr.tasbih")).click();
  await phone.button("Back").click();
  await phone.button("Continue").click();
  await expect(phone.heading("Evening adhkar")).toBeVisible();
  await phone.press("Next prayer");
  await phone.radio("Maghrib").click();
  expect(await ayah()).not.toBe(atAsr);
});

test("Home leads with the prayer owed, with no rule, and then with the next", async ({ phone }) => {
  await phone.start({ at: "2027-01-08T06:38" });
  await expect(phone.heading("Fajr")).toBeVisible();
  await expect(phone.text("ends in 14 minutes")).toBeVisible();
  await expect(phone.text(/Jumu’ah in 5 hours/)).toBeVisible();
  await phone.button("I prayed").click();
  await expect(phone.heading("Jumu’ah")).toBeVisible();
  await expect(phone.text("Sunrise 6:52")).toHaveCount(1);
  await phone.checkbox("Fajr · Prayed").click();
  await expect(phone.heading("Fajr")).toBeVisible();
});
