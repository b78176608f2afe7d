import { blocksOf } from "../../Blocking/blocks";
import { isActive } from "../../Blocking/occurrence";
import { blockTitle } from "../../Blocking/titles";
import { endingOf, isOnRecord, usageOn } from "../../Blocking/usage";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectActiveBlocks } from "../../Redux/selectors/blocks";
import { selectIsPrayed } from "../../Redux/selectors/prayers";
import { selectRulesById } from "../../Redux/selectors/rules";
import { selectRuleStatus } from "../../Redux/selectors/ruleStatus";
import { selectWording } from "../../Redux/selectors/wording";
import { skipBlocks } from "../../Redux/thunks/blocks";
import { loadMonths } from "../../Redux/thunks/history";
import { choosePlace } from "../../Redux/thunks/place";
import { markPrayers } from "../../Redux/thunks/prayers";
import { saveRule } from "../../Redux/thunks/rules";
import { addDays, monthOf } from "../../Timekeeping/days";
import { clockTimeAt } from "../../Timekeeping/zone";
import { testPhone } from "./testPhone";

export const NO_USAGE = { triggered: 0, completed: 0, kept: 0, missed: 0, skipped: 0, minutes: 0 };

/** "I prayed" for each prayer that a block waits for. */
export const pray = (dispatch, getState) =>
  dispatch(markPrayers(selectActiveBlocks(getState()).filter(({ type }) => type === "prayer")));

export const skip = (dispatch, getState) =>
  dispatch(skipBlocks(selectActiveBlocks(getState()).flatMap(({ ids }) => ids)));

/** A launched phone with the five prayers' rule "r", unless told otherwise, and what a user would see on it. */
export const blockingPhone = async (options = {}) => {
  const subscription = { isSubscriber: options.rules?.length > 3, waitingRuleId: null };
  const phone = testPhone({ rules: [sampleRule("r")], ...options, documents: { subscription, ...options.documents } });
  await phone.launch();
  const records = async (...days) => {
    const all = [...(await phone.act(loadMonths("occurrences", days.map(monthOf)))), ...phone.state().occurrences.live];
    return [...new Map(all.map((each) => [each.id, each])).values()];
  };
  const isPrayed = (due) => selectIsPrayed(phone.state(), due);

  return Object.assign(phone, {
    isBlocked: (app = "instagram") => phone.screenTime.isShielded(app),
    blockedAt: async (...moments) => {
      const answers = [];
      for (const moment of moments) answers.push(await phone.setClock(moment).then(() => phone.isBlocked()));
      return answers;
    },
    stateOf: (id) => phone.occurrences().find((each) => each.id === id)?.state,
    statusOf: (id) => selectRuleStatus(phone.state(), selectRulesById(phone.state()).get(id)),
    edit: (id, changes) => phone.act(saveRule({ ...selectRulesById(phone.state()).get(id), ...changes })),
    usage: async (day) => {
      const [{ date, ...figures }] = usageOn([day], await records(addDays(day, -1), day), isPrayed, phone.now);
      return figures;
    },
    /** Usage's rows: "Dhuhr 12:01 missed". */
    blocksOn: async (day) =>
      blocksOf(
        (await records(day)).filter((each) => each.date === day && isOnRecord(each)),
        new Map(),
      )
        .sort((a, b) => a.dueAt - b.dueAt)
        .map((block) =>
          [
            blockTitle(block, selectWording(phone.state())),
            clockTimeAt(block.zone, block.dueAt),
            endingOf(block, isPrayed) ?? (isActive(block) ? "active" : "no verdict"),
          ].join(" "),
        ),
    moveTo: async (place) => {
      phone.zone = place.zone;
      await phone.setPresence("active");
      await phone.act(choosePlace({ latitude: place.latitude, longitude: place.longitude, cityName: place.zone }));
    },
  });
};
