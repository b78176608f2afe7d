import { PALETTES } from "../../Theme";
import { DAY, MINUTE } from "../../Timekeeping/days";
import { freshScreenTime, inMemoryScreenTime, tokenFor } from "../inMemoryScreenTime";
import { accent, apps, origin, scenarios, shield } from "../screenTimeScenarios.json";

const timeOf = (minute) => origin + minute * MINUTE;
const minuteOf = (time) => (time === null ? null : (time - origin) / MINUTE);
const numbered = (id, times = 1) => Array.from({ length: times }, (_, index) => id.replace("#", index));

/** Each block of a series, as its window and its rule's terms. */
const blocksOf = ({ id, rule, from, to, prayed, times, every = 0, endTogether, ...series }, grant) =>
  numbered(id, times).map((id, index) => {
    const { apps = ["chat"], scope = "selected", terms = [] } = series;
    const [ruleId, shift] = [rule ?? id, index * every];
    const switches = ["blocksWebsites", "locksPhone", "isQuiet"].map((name) => [name, terms.includes(name)]);
    return {
      terms: { ruleId, token: tokenFor(apps, grant), scope, ...Object.fromEntries(switches) },
      window: {
        id,
        ruleId,
        title: ruleId,
        note: `of ${id}`,
        startsAt: timeOf(from + shift),
        expiresAt: timeOf(endTogether ? to : to + shift),
        prayed: prayed && {
          from: timeOf(prayed.from + shift),
          ids: prayed.ids.map((each) => each.replace("#", index)),
        },
      },
    };
  });

const planOf = (step, grant) => {
  const [blocks, reserve] = [step.schedule, step.reserve ?? []].map((list) =>
    list.flatMap((each) => blocksOf(each, grant)),
  );
  const days = [];
  for (const { window } of reserve) (days[Math.floor((window.startsAt - origin) / DAY)] ??= []).push(window);
  return [
    blocks.map(({ window, terms }) => ({ ...window, ...terms })),
    shield,
    {
      rules: reserve.map(({ terms }) => terms),
      days: days.filter(Boolean),
      endsAt: "endsAt" in step ? timeOf(step.endsAt) : null,
    },
  ];
};

const visibleFacts = (screenTime, now) => {
  const [face, warning, { stores }] = [screenTime.shieldFace(), screenTime.warning(), screenTime.state()];
  return {
    blocked: apps.filter(screenTime.isShielded),
    websitesBlocked: stores.some(({ scope, blocksWebsites }) => scope === "allExcept" && blocksWebsites),
    phoneLocked: stores.some(({ locksPhone }) => locksPhone),
    title: face?.title,
    body: face?.body,
    buttons: [face?.mainButton, face?.secondButton].filter(Boolean),
    warnsAt: warning?.at > now ? minuteOf(warning.at) : null,
  };
};

const summaryOf = ({ id, blocked, shieldedSince, wasHeldToEnd }) =>
  [
    id,
    ...blocked.map((stretch) => stretch.map(minuteOf).join("-")),
    shieldedSince && `${minuteOf(shieldedSince)}-`,
    wasHeldToEnd && "held",
  ]
    .filter(Boolean)
    .join(" ");

const reportedFacts = (report) => ({
  scheduled: report.scheduledIds,
  scheduledCount: report.scheduledIds.length,
  shielding: report.shieldingIds,
  shieldingCount: report.shieldingIds.length,
  coveredUntil: minuteOf(report.coveredUntil),
  lifted: report.lifted.map(({ id, outcome, at }) => `${id} ${outcome} ${minuteOf(at)}`),
  liftedCount: report.lifted.length,
  journal: report.journal.map(summaryOf),
  notes: report.journal.map(({ note }) => note),
  heldCount: report.journal.filter(({ wasHeldToEnd }) => wasHeldToEnd).length,
  accessLostAt: minuteOf(report.accessLostAt),
  gap: report.gap && `${minuteOf(report.gap.from)}-${minuteOf(report.gap.to)}`,
});

test.each(scenarios)("$name", async ({ steps }) => {
  let [now, isInBackground, choices, stopListening] = [origin, false, [], undefined];
  const heard = [];
  const screenTime = inMemoryScreenTime({
    now: () => now,
    isInBackground: () => isInBackground,
    askAccess: async () => true,
    askApps: async () => choices.shift() ?? null,
    initial: { ...freshScreenTime(), status: "approved" },
  });
  const { service } = screenTime;

  for (const step of steps) {
    const facts = { heard };
    const lift = (ids = [], outcome) =>
      Promise.all(ids.flatMap((id) => numbered(id, step.times)).map((id) => service.lift(id, outcome)));

    if ("at" in step) now = timeOf(step.at);
    if ("jump" in step) {
      screenTime.setFaults({ callbacks: "lost" });
      now = timeOf(step.jump);
    }
    screenTime.setFaults({ callbacks: "delivered" });
    if (step.revoke) screenTime.setStatus("denied");
    if (step.grant) screenTime.setStatus("approved");
    isInBackground = step.background ?? isInBackground;
    if (step.wake) screenTime.callBack();
    if (step.open) screenTime.resume();
    if (step.schedule)
      facts.rejected = !(await service
        .scheduleOccurrences(...planOf(step, screenTime.state().grant))
        .catch(() => null));
    await lift(step.complete, "completed");
    await lift(step.skip, "skipped");
    if (step.postpone) await service.postpone(step.postpone, timeOf(step.until));
    if (step.forget) await service.forget(step.forget);
    if (step.cancelAll) await service.cancelAll();
    if (step.press === "main") screenTime.pressShieldButton();
    if (step.press === "second") facts.answer = screenTime.pressSecondButton();
    if (step.listen) stopListening = service.onShieldShown((id) => heard.push(id));
    if (step.listen === false) stopListening();
    if ("pick" in step) {
      choices = [numbered("app#", step.pick)];
      facts.picked = (await service.presentPicker("", "selected", {}))?.count ?? null;
    }
    if (!step.expect) continue;

    Object.assign(facts, visibleFacts(screenTime, now));
    // Asking for a report runs the app, which puts the shields right.
    if (Object.keys(step.expect).some((name) => !(name in facts)))
      Object.assign(facts, reportedFacts(await service.getReport()));
    expect(facts).toMatchObject(step.expect);
  }
});

test("the shield's button wears the app's accent", () => {
  expect(new Set(Object.values(PALETTES).map((palette) => palette.accent))).toEqual(new Set([accent]));
});
