import { sampleRule } from "../../dev/sample/sampleData";
import { DAY } from "../../Timekeeping/days";
import { randomFrom } from "../support/random";
import { testPhone } from "../support/testPhone";
import { INVARIANTS, lostRecords } from "./invariants";
import { heal, passTime, USER_STEPS, WORLD_STEPS } from "./steps";

const HOMES = ["Makkah", "London", "Tromsø", "Cairo", "Jakarta", "Apia"];
const STEPS = Math.ceil(Number(process.env.STEPS ?? 6000) / HOMES.length);
const SEED = Number(process.env.SEED ?? 1);
const YEAR = 365 * DAY;

const ALL_STEPS = Object.entries({ ...USER_STEPS, ...WORLD_STEPS });
const TOTAL_WEIGHT = ALL_STEPS.reduce((total, [, [weight]]) => total + weight, 0);

jest.useFakeTimers();

const open = async (phone) => {
  if (phone.presence !== "active" || phone.state().storage.status !== "ready") await phone.setPresence("active");
  if (!phone.isRunning()) await phone.launch();
  return phone.isRunning() && phone.state().storage.status === "ready";
};

const takeStep = async (world) => {
  let roll = world.random.next() * TOTAL_WEIGHT;
  const [name, [, step]] = ALL_STEPS.find(([, [weight]]) => (roll -= weight) <= 0);
  if (name in WORLD_STEPS) await step(world);
  else if (await open(world.phone)) await Promise.allSettled([step(world)].filter(Boolean).map(world.phone.act));
  await world.phone.settle();
  return name;
};

const factsOf = ({ phone, ended }) => {
  const state = phone.state();
  const isReady = phone.isRunning() && state.storage.status === "ready";
  const knowsAccess = (phone.screenTime.state().status === "approved") === (state.access.authStatus === "approved");
  return {
    phone,
    state,
    ended,
    shielding: phone.screenTime.report().shieldingIds,
    running: state.occurrences.live.filter(
      (each) => isOpen(each) && each.startsAt <= phone.now && phone.now < each.expiresAt,
    ),
    isOpenNow: isReady && phone.presence === "active",
    /** The app shows no warning, so it claims that Screen Time holds its plan. */
    isInStep: isReady && knowsAccess && !state.sync.hasPlanFailed,
  };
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
      step: 0,
    };
    const trail = [];
    let stepsBlocked = 0;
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
    }

    heal(world);
    await phone.launch();
    expect(factsOf(world).isInStep).toBe(true);
    expect(world.trueNow - start).toBeGreaterThanOrEqual(YEAR);
    expect(Math.min(stepsBlocked, world.ended.size)).toBeGreaterThan(STEPS / 100);
  },
  STEPS * 500,
);
