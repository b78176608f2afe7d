import { PALETTES } from "../../Theme";
import { MINUTE } from "../../Timekeeping/days";
import { freshScreenTime, inMemoryScreenTime, tokenFor } from "../inMemoryScreenTime";
import { accent, apps, origin, scenarios, shield } from "../screenTimeScenarios.json";

const timeOf = (minute) => origin + minute * MINUTE;
const minuteOf = (time) => (time === null ? null : (time - origin) / MINUTE);
const numbered = (id, times = 1) => Array.from({ length: times }, (_, index) => id.replace("#", index));

const blocksOf = ({ id, rule, from, to, apps = ["chat"], scope = "selected", times, every = 0 }) =>
  numbered(id, times).map((id, index) => ({
    id,
    ruleId: rule ?? id,
    title: rule ?? id,
    startsAt: timeOf(from + index * every),
    expiresAt: timeOf(to + index * every),
    token: tokenFor(apps),
    scope,
  }));

test.each(scenarios)("$name", async ({ steps }) => {
  let [now, picked, choices, stopListening] = [origin, null, [], undefined];
  const heard = [];
  const screenTime = inMemoryScreenTime({
    now: () => now,
    askAccess: async () => true,
    askApps: async () => choices.shift() ?? null,
    initial: { ...freshScreenTime(), status: "approved" },
  });
  const { service } = screenTime;

  for (const step of steps) {
    let rejected = false;
    const lift = (ids = [], outcome) =>
      Promise.all(ids.flatMap((id) => numbered(id, step.times)).map((id) => service.lift(id, outcome)));

    if ("at" in step) now = timeOf(step.at);
    if (step.revoke) screenTime.setStatus("denied");
    if (step.schedule)
      await service
        .scheduleOccurrences(step.schedule.flatMap(blocksOf), shield, { rules: [], days: [], endsAt: null })
        .catch(() => (rejected = true));
    await lift(step.complete, "completed");
    await lift(step.skip, "skipped");
    if (step.cancelAll) await service.cancelAll();
    if (step.press) screenTime.pressShieldButton();
    if (step.listen) stopListening = service.onShieldShown((id) => heard.push(id));
    if (step.listen === false) stopListening();
    if ("pick" in step) {
      choices = [numbered("app#", step.pick)];
      picked = (await service.presentPicker("", "selected", {}))?.count ?? null;
    }
    if (!step.expect) continue;

    const report = await service.getReport();
    expect({
      rejected,
      picked,
      heard,
      blocked: apps.filter(screenTime.isShielded),
      title: screenTime.shieldTitle(),
      scheduled: report.scheduledIds,
      scheduledCount: report.scheduledIds.length,
      shielding: report.shieldingIds,
      shieldingCount: report.shieldingIds.length,
      coveredUntil: minuteOf(report.coveredUntil),
      lifted: report.lifted.map(({ id, outcome, at }) => `${id} ${outcome} ${minuteOf(at)}`),
      liftedCount: report.lifted.length,
    }).toMatchObject(step.expect);
  }
});

test("the shield's button wears the app's accent", () => {
  expect(new Set(Object.values(PALETTES).map((palette) => palette.accent))).toEqual(new Set([accent]));
});
