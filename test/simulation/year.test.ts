import { sampleRule } from "../../dev/sample/sampleData";
import { DAY } from "../../Timekeeping/days";
import { randomFrom } from "../support/random";
import { testPhone } from "../support/testPhone";
import { INVARIANTS, inventedRecords, lostRecords, storedRecords } from "./invariants";
import { ABSENT_STEPS, heal, passTime, USER_STEPS, WORLD_STEPS } from "./steps";

const HOMES = ["Makkah", "London", "Tromsø", "Cairo", "Jakarta", "Apia"];
const STEPS = Math.ceil(Number(process.env.STEPS ?? 6000) / HOMES.length);
const SEED = Number(process.env.SEED ?? 1);
const YEAR = 365 * DAY;

/** After these, the last plan that the app handed over must still hold. */
const KEEP_THE_PROMISE = [
  ...Object.keys(ABSENT_STEPS),
  "time passes",
  "leave the app",
  "close the app",
  "weeks without opening",
];

jest.useFakeTimers();

const open = async (phone) => {
  if (phone.presence !== "active" || phone.state().storage.status !== "ready") await phone.setPresence("active");
  if (!phone.isRunning()) await phone.launch();
  return phone.isRunning() && phone.state().storage.status === "ready";
};

const takeStep = async (world) => {
  const steps = Object.entries(world.absence-- > 0 ? ABSENT_STEPS : { ...USER_STEPS, ...WORLD_STEPS });
  let roll = world.random.next() * steps.reduce((total, [, [weight]]) => total + weight, 0);
  const [name, [, step]] = steps.find(([, [weight]]) => (roll -= weight) <= 0);
  world.justSkipped = [];
  if (!(name in USER_STEPS)) await step(world);
  else if (await open(world.phone)) await Promise.allSettled([step(world)].filter(Boolean).map(world.phone.act));
  await world.phone.settle();
  if (!KEEP_THE_PROMISE.includes(name)) world.promised = null;
  return name;
};

const factsOf = (world) => {
  const { phone } = world;
  const [state, native, shielding] = [phone.state(), phone.screenTime.state(), phone.screenTime.report().shieldingIds];
  const isOpen = phone.isRunning() && state.storage.status === "ready" && phone.presence === "active";
  const knowsAccess = (native.status === "approved") === (state.access.authStatus === "approved");
  // The app shows no warning, so it claims that Screen Time holds its plan.
  const isInStep = isOpen && knowsAccess && !state.sync.hasPlanFailed;
  if (isInStep && native.status === "approved") world.promised = state;
  // Of several sightings at one instant, only the last lasts for any time.
  if (world.seen.at(-1)?.at === phone.now) world.seen.pop();
  world.seen.push({ at: phone.now, shielding });
  return { world, phone, state, native, shielding, isInStep, promised: world.promised };
};

test.each(HOMES)(
  `a year of faults in %s, in ${STEPS} steps`,
  async (home) => {
    const phone = testPhone({ place: home, rules: [sampleRule("first")] });
    const start = phone.now;
    const world = {
      phone,
      home,
      random: randomFrom(SEED * 100 + HOMES.indexOf(home)),
      trueNow: start,
      ended: new Map(),
      kept: new Set(),
      reopened: new Set(),
      seen: [],
      absence: 0,
      // Where the clock can stay wrong for days, nothing tells true records from false.
      hasBadClock: HOMES.indexOf(home) % 3 === 2,
      step: 0,
    };
    const trail = [];
    let [stepsBlocked, stepsBlockedClosed] = [0, 0];
    await phone.launch();

    while (++world.step <= STEPS) {
      trail.push(await takeStep(world));
      // However few the steps, absences stretch them over the whole year.
      const behind = start + Math.round((YEAR * world.step) / STEPS) - world.trueNow;
      if (behind > (world.step < STEPS ? 10 * DAY : 0)) await passTime(world, behind);

      const facts = factsOf(world);
      const broken = Object.entries(INVARIANTS).map(([promise, check]) => [promise, check(facts)]);
      if (phone.writes.splice(0).length) broken.push(["nothing saved is lost", lostRecords(world)]);
      const faults = broken.filter(([, found]) => found.length);
      if (faults.length)
        throw new Error(JSON.stringify({ step: world.step, after: trail.slice(-15), faults }, null, 1));
      stepsBlocked += facts.isInStep && facts.shielding.length > 0;
      stepsBlockedClosed += !!facts.promised && !phone.isRunning() && facts.shielding.length > 0;
    }

    heal(world);
    phone.presence = "active";
    await phone.launch();
    expect(inventedRecords(world, storedRecords(phone, "occurrences"))).toEqual([]);
    expect(factsOf(world).isInStep).toBe(true);
    expect(world.trueNow - start).toBeGreaterThanOrEqual(YEAR);
    expect(Math.min(stepsBlocked, stepsBlockedClosed)).toBeGreaterThan(STEPS / 100);
  },
  STEPS * 500,
);
