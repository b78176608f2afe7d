import { FIRMNESS, FIRMNESSES, LATER_MINUTES } from "../../Blocking/firmness";
import { RULE_TYPES } from "../../Blocking/kinds/kinds";
import { FIRST_GOALS } from "../../Blocking/kinds/quran";
import { PAUSABLE } from "../../Blocking/pause";
import { appsOf } from "../../Blocking/rule";
import { ADHKAR, ADHKAR_SETS, PERIODS } from "../../Content/Adhkar/adhkar";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { selectDuePrayer } from "../../Redux/selectors/prayers";
import { selectEarlierTasks, selectTodaysTasks } from "../../Redux/selectors/tasks";
import { mosqueSaved } from "../../Redux/slices/mosque";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { taskAdded } from "../../Redux/slices/tasks";
import { countItem } from "../../Redux/thunks/adhkar";
import { endCurrentBlocks, postponeBlock, repairBlocking, skipBlocks } from "../../Redux/thunks/blocks";
import { retryWrite } from "../../Redux/thunks/data";
import { countDhikr } from "../../Redux/thunks/dhikr";
import { logPages } from "../../Redux/thunks/khatma";
import { choosePlace } from "../../Redux/thunks/place";
import { markCombined, markPrayers, putOffPrayer, unmarkPrayers } from "../../Redux/thunks/prayers";
import { runTimers } from "../../Redux/thunks/quran";
import { setUpRamadan } from "../../Redux/thunks/ramadan";
import { deleteRule, pauseRules, saveRule } from "../../Redux/thunks/rules";
import { checkTask } from "../../Redux/thunks/tasks";
import { addDays, DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { ASR_SCHOOLS, METHODS, NIGHT_RULES, PRAYERS, TIME_NAMES } from "../../Timekeeping/methods";
import { COMBINES_WITH } from "../../Worship/prayers";
import { tokenFor } from "../inMemoryScreenTime";
import { pray } from "../support/blockingPhone";

const anyRule = ({ phone, random: { pick, between, chance } }, id, type = pick(RULE_TYPES)) => {
  const time = () => [between(0, 23), between(0, 59)].map((part) => String(part).padStart(2, "0")).join(":");
  const moment = () => ({ anchor: pick([time(), time(), pick(TIME_NAMES)]), minutes: pick([0, 0, 45]) });
  const adhkar = () => ({
    startTime: pick([null, time()]),
    endTime: pick([null, time()]),
    adhkarSet: pick(ADHKAR_SETS),
  });
  const own = {
    prayer: () => ({
      prayers: PRAYERS.filter((prayer) => prayer === "dhuhr" || chance(0.7)),
      leadMinutes: between(0, 60),
      jumuahLeadMinutes: pick([null, 45]),
      startsFrom: pick(["adhan", "iqama"]),
      congregationMinutes: pick([null, null, 15]),
    }),
    quran: () => ({
      startTime: time(),
      afterPrayers: chance(0.4) ? PRAYERS.filter(() => chance(0.5)) : [],
      endTime: pick([null, time()]),
      ...pick(Object.values(FIRST_GOALS)),
    }),
    morningAdhkar: adhkar,
    eveningAdhkar: adhkar,
    quiet: () => ({ from: moment(), until: moment() }),
  }[type];
  return sampleRule(id, {
    type,
    ...own(),
    ...(chance(0.2) && { days: [between(0, 6)] }),
    firmness: pick(FIRMNESSES),
    scope: pick(["selected", "allExcept"]),
    appSelectionToken: tokenFor(["instagram"], phone.screenTime.state().grant),
    revocationsAtPick: phone.state().access.revocations,
  });
};

const withBlock = (action) => (world) => {
  const block = world.random.pick(selectActiveBlocks(world.phone.state()));
  return block && action(block, world);
};

const anyPrayer = ({ phone, random }) =>
  selectDuePrayer(phone.state(), addDays(phone.state().clock.today, -random.pick([0, 0, 1, 9])), random.pick(PRAYERS));

const withRule = (action) => (world) => {
  const rule = world.random.pick(world.phone.state().rules.list);
  return rule && action(rule, world);
};

/** Each gives an action for the open app to dispatch, or nothing. The number is how often it is chosen. */
export const USER_STEPS = {
  "add a rule": [
    3,
    (world) => world.phone.state().rules.list.length < 8 && saveRule(anyRule(world, `rule${world.step}`)),
  ],
  "edit a rule": [
    5,
    withRule((rule, world) => saveRule(anyRule(world, rule.id, world.random.pick([rule.type, undefined])))),
  ],
  "toggle a rule": [3, withRule((rule) => saveRule({ ...rule, enabled: !rule.enabled }))],
  "delete a rule": [1, withRule(({ id }) => deleteRule(id))],
  pray: [9, () => pray],
  "end a block honestly": [
    5,
    withBlock((block, world) => {
      expect(FIRMNESS[block.firmness].skipWait).toBeLessThanOrEqual(60_000);
      world.justSkipped = block.ids;
      return skipBlocks(block.ids);
    }),
  ],
  later: [4, withBlock((block, { random }) => postponeBlock(block, random.pick(LATER_MINUTES)))],
  combine: [
    2,
    withBlock((block, { random }) => block.prayer in COMBINES_WITH && random.pick([markCombined, putOffPrayer])(block)),
  ],
  "mark a prayer": [2, (world) => markPrayers([anyPrayer(world)])],
  "unmark a prayer": [
    1,
    (world) => {
      const due = anyPrayer(world);
      for (const id of world.ended.keys()) if (id.includes(`${due.date}_${due.prayer}`)) world.reopened.add(id);
      return unmarkPrayers([due]);
    },
  ],
  "set the mosque": [
    0.5,
    ({ random: { pick, between } }) =>
      mosqueSaved({
        iqama: Object.fromEntries(PRAYERS.map((prayer) => [prayer, between(0, 90)])),
        jumuahTime: pick([null, "13:15"]),
      }),
  ],
  "set Ramadan up": [
    0.3,
    (world) => setUpRamadan({ khatma: true, tarawih: true, iftarMinutes: 20 }, appsOf(anyRule(world, ""))),
  ],
  "read pages": [
    4,
    ({ random: { between } }) => logPages(Array.from({ length: between(1, 6) }, () => between(1, PAGE_COUNT))),
  ],
  "read by the timer": [
    2,
    (world) => (dispatch) => {
      const stop = dispatch(runTimers());
      const reading = passTime(world, world.random.between(1, 20) * MINUTE);
      stop();
      return reading;
    },
  ],
  "read adhkar": [
    3,
    ({ random }) =>
      (dispatch) => {
        for (const item of ADHKAR[random.pick(PERIODS)].short)
          for (let count = 0; count < item.repeat; count++) dispatch(countItem(item));
      },
  ],
  "count dhikr": [1, countDhikr],
  "add a task": [
    1,
    ({ phone, random, step }) => {
      const { today } = phone.state().clock;
      const fields = { title: "A task", dueTime: random.pick([null, "18:00"]), repeatDaily: random.chance(0.02) };
      return taskAdded({ id: `task${step}`, date: today, today, fields });
    },
  ],
  "check a task": [
    2,
    ({ phone, random }) => {
      const task = random.pick([
        ...selectTodaysTasks(phone.state()).values(),
        ...selectEarlierTasks(phone.state()).values(),
      ]);
      return task && checkTask(task, true);
    },
  ],
  pause: [
    0.5,
    ({ random }) =>
      pauseRules(
        PAUSABLE.filter(() => random.chance(0.6)),
        random.pick([1, 3, null]),
      ),
  ],
  resume: [2, () => pauseChanged(null)],
  "change the calculation": [
    1,
    ({ random: { pick, between } }) =>
      settingsChanged({
        method: pick(METHODS),
        asrSchool: pick(ASR_SCHOOLS),
        nightRule: pick(NIGHT_RULES),
        adjustments: { [pick(PRAYERS)]: between(-30, 30) },
      }),
  ],
  "update the place": [
    1,
    ({ phone }) => {
      const { latitude, longitude } = Object.values(PLACES).find(({ zone }) => zone === phone.zone);
      return (
        phone.state().settings.lastSeen.zone !== phone.zone &&
        choosePlace({ latitude, longitude, cityName: phone.zone })
      );
    },
  ],
  "retry a write": [2, retryWrite],
  repair: [0.5, repairBlocking],
  "end current blocks": [0.3, endCurrentBlocks],
};

const fail = () => Promise.reject(new Error("Storage failed"));

export const passTime = (world, duration) => {
  world.trueNow += duration;
  world.phone.elapsed += duration;
  return world.phone.setClock(world.phone.now + duration);
};

/** What changes outside the app is done with it in the background. */
const away = (change) => async (world) => {
  await world.phone.setPresence("background");
  await change(world);
};

export const heal = ({ phone }) => {
  phone.screenTime.setBehaviour("works");
  phone.beforeRead = phone.beforeWrite = () => {};
};

export const WORLD_STEPS = {
  "time passes": [30, (world) => passTime(world, world.random.between(1, 130) * MINUTE)],
  "leave the app": [8, away(() => {})],
  "close the app": [3, ({ phone }) => phone.stop()],
  "background refresh": [2, away(({ phone }) => phone.launch())],
  "weeks without opening": [
    1,
    async (world) => {
      await world.phone.setPresence("background");
      world.phone.stop();
      world.absence = world.random.between(10, 50);
    },
  ],
  "press the shield": [
    2,
    away(({ phone }) => phone.screenTime.shieldFace()?.secondButton && phone.screenTime.pressSecondButton()),
  ],
  "callbacks are lost": [1, ({ phone }) => phone.screenTime.setFaults({ callbacks: "lost" })],
  "callbacks return": [5, ({ phone }) => phone.screenTime.setFaults({ callbacks: "delivered" })],
  "the clock is wrong for a moment": [
    0.4,
    async (world) => {
      const { phone, random } = world;
      const right = phone.now;
      // The app can tell a wrong clock only from readings that it was able to take and keep.
      heal(world);
      phone.presence = "active";
      await phone.launch();
      await phone.setClock(right + random.pick([-5 * DAY, 3 * HOUR, DAY, 5 * DAY]));
      await phone.setClock(right);
    },
  ],
  "the clock goes wrong": [
    0.5,
    ({ phone, random, hasBadClock }) =>
      hasBadClock && phone.setClock(phone.now + random.pick([-1, 1]) * random.pick([HOUR, DAY, 5 * DAY, 400 * DAY])),
  ],
  "the clock is put right": [4, ({ phone, trueNow }) => phone.setClock(trueNow)],
  travel: [0.4, away(({ phone, random }) => (phone.zone = random.pick(Object.values(PLACES)).zone))],
  "come home": [1.5, away(({ phone, home }) => (phone.zone = PLACES[home].zone))],
  "access is revoked": [0.15, away(({ phone }) => phone.screenTime.setStatus("denied", { silently: true }))],
  "access is granted": [3, ({ phone }) => phone.screenTime.setStatus("approved")],
  "the subscription changes": [
    1,
    ({ phone, random }) => (phone.entitlement = random.pick(["active", "active", "lapsed", "unknown"])),
  ],
  "Screen Time breaks": [1.5, ({ phone, random }) => phone.screenTime.setBehaviour(random.pick(["fails", "hangs"]))],
  "reads fail": [0.7, ({ phone, random }) => (phone.beforeRead = () => random.chance(0.3) && fail())],
  "writes fail": [1, ({ phone, random }) => (phone.beforeWrite = () => random.chance(0.7) && fail())],
  "the app dies at a write": [1, ({ phone, random }) => (phone.beforeWrite = () => random.chance(0.4) && phone.stop())],
  "faults clear": [8, heal],
};

/** All that happens while the app is left closed. */
export const ABSENT_STEPS = {
  "hours pass": [12, (world) => passTime(world, world.random.between(1, 40 * 60) * MINUTE)],
  ...Object.fromEntries(
    ["press the shield", "callbacks are lost", "callbacks return"].map((name) => [name, WORLD_STEPS[name]]),
  ),
};
