import { RULE_TYPES } from "../../Blocking/kinds/kinds";
import { ADHKAR, PERIODS } from "../../Content/Adhkar/adhkar";
import { PAGE_COUNT } from "../../Content/Quran/pages";
import { PLACES } from "../../dev/phone/places";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { selectEarlierTasks, selectTodaysTasks } from "../../Redux/selectors/tasks";
import { pauseChanged } from "../../Redux/slices/rules";
import { settingsChanged } from "../../Redux/slices/settings";
import { taskAdded } from "../../Redux/slices/tasks";
import { countItem } from "../../Redux/thunks/adhkar";
import { endCurrentBlocks, repairBlocking } from "../../Redux/thunks/blocks";
import { retryWrite } from "../../Redux/thunks/data";
import { countDhikr } from "../../Redux/thunks/dhikr";
import { logPages } from "../../Redux/thunks/khatma";
import { choosePlace } from "../../Redux/thunks/place";
import { runTimers } from "../../Redux/thunks/quran";
import { deleteRule, pauseRules, saveRule } from "../../Redux/thunks/rules";
import { checkTask } from "../../Redux/thunks/tasks";
import { DAY, HOUR, MINUTE } from "../../Timekeeping/days";
import { ASR_SCHOOLS, METHODS, NIGHT_RULES, PRAYERS } from "../../Timekeeping/methods";
import { tokenFor } from "../inMemoryScreenTime";

const anyRule = ({ phone, random: { pick, between, chance } }, id, type = pick(RULE_TYPES)) => {
  const time = () => [between(0, 23), between(0, 59)].map((part) => String(part).padStart(2, "0")).join(":");
  const timing =
    {
      prayer: () => ({
        prayers: PRAYERS.filter((prayer) => prayer === "dhuhr" || chance(0.7)),
        leadMinutes: between(0, 60),
        jumuahLeadMinutes: pick([null, 45]),
      }),
      quran: () => ({
        startTime: time(),
        endTime: pick([null, time()]),
        ...pick([{ durationMinutes: between(1, 20) }, { durationMinutes: null, pageTarget: between(1, 6) }]),
      }),
    }[type] ?? (() => ({ startTime: pick([null, time()]), endTime: pick([null, time()]) }));
  const apps = {
    appSelectionToken: tokenFor(["instagram"], phone.screenTime.state().grant),
    revocationsAtPick: phone.state().access.revocations,
  };
  return sampleRule(id, { type, scope: pick(["selected", "allExcept"]), ...timing(), ...apps });
};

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
  "pray or skip": [
    14,
    ({ phone, random }) => {
      const block = random.pick(selectActiveBlocks(phone.state()));
      return block && endBlocks(block.ids, block.prayer && block.dueAt <= phone.now ? "completed" : "skipped");
    },
  ],
  "read pages": [
    4,
    ({ random: { between } }) => logPages(Array.from({ length: between(1, 6) }, () => between(1, PAGE_COUNT))),
  ],
  "read by the timer": [
    2,
    (world) => (dispatch) => {
      const stop = dispatch(runTimers());
      world.phone.elapsed += world.random.between(1, 20) * MINUTE;
      stop();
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
  pause: [0.5, ({ random }) => pauseRules(random.pick(["prayer", "all"]), random.pick([1, 3, null]))],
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
  "days without opening": [0.08, away((world) => passTime(world, world.random.between(1, 9) * DAY))],
  "the clock goes wrong": [
    0.5,
    ({ phone, random }) =>
      phone.setClock(phone.now + random.pick([-1, 1]) * random.pick([HOUR, DAY, 5 * DAY, 400 * DAY])),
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
