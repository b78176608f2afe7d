import { ADHKAR } from "../../Content/Adhkar/adhkar";
import { sampleRule } from "../../dev/sample/sampleData";
import { selectIsReadToday } from "../../Redux/selectors/adhkar";
import { selectPagesRead } from "../../Redux/selectors/khatma";
import { countItem } from "../../Redux/thunks/adhkar";
import { loadMonths } from "../../Redux/thunks/history";
import { logPages } from "../../Redux/thunks/khatma";
import { saveRule } from "../../Redux/thunks/rules";
import { pray } from "../support/blockingPhone";
import { testPhone } from "../support/testPhone";

jest.useFakeTimers();

const prayer = sampleRule("r", { prayers: ["dhuhr"] });
const readAdhkar = (dispatch) =>
  ADHKAR.evening.short.forEach((item) => [1, 2, 3].forEach(() => dispatch(countItem(item))));

// Each deed ends a running block, and is the first thing written.
const DEEDS = [
  {
    name: "logging a page",
    rule: sampleRule("r", { type: "quran", startTime: "12:00", durationMinutes: null, pageTarget: 1 }),
    deed: logPages([10]),
    wasKept: (state) => selectPagesRead(state) === 1,
  },
  {
    name: "reading adhkar",
    rule: sampleRule("r", { type: "eveningAdhkar", startTime: "12:00" }),
    deed: readAdhkar,
    wasKept: (state) => selectIsReadToday(state, "evening"),
  },
  { name: "praying", rule: prayer, deed: pray, wasKept: (state) => "2027-01-07" in state.prayers.days },
  {
    name: "turning a rule off",
    rule: prayer,
    deed: saveRule({ ...prayer, enabled: false }),
    wasKept: (state) => !state.rules.list[0].enabled,
  },
];

/** Does the work again and again, stopping the app one write later each time, and checks it after each reopening. */
const stopAfterEachWrite = async (rule, work, check) => {
  for (let allowed = 1, wasStopped = true; wasStopped; allowed++) {
    const phone = testPhone({ rules: [rule], at: "2027-01-07T12:10" });
    await phone.launch();
    phone.writes = [];
    phone.beforeWrite = () => phone.writes.length === allowed && phone.stop();
    await work(phone);
    wasStopped = !phone.isRunning();
    phone.beforeWrite = () => {};
    phone.screenTime.setBehaviour("works");
    await phone.launch();
    await check(phone);
  }
};

describe.each(["works", "hangs"])("stopped between any two writes while Screen Time %s", (behaviour) => {
  test.each(DEEDS)("$name reopens consistent", ({ rule, deed, wasKept }) =>
    stopAfterEachWrite(
      rule,
      (phone) => (phone.screenTime.setBehaviour(behaviour), phone.act(deed)),
      (phone) => {
        const [{ state }] = phone.state().occurrences.live;
        expect([wasKept(phone.state()), state === "active", phone.screenTime.isShielded("instagram")]).toEqual([
          true,
          false,
          false,
        ]);
      },
    ),
  );
});

test("stopped between any two writes while moving days to history, each day is kept exactly once", () =>
  stopAfterEachWrite(
    prayer,
    (phone) => phone.setClock("2027-01-12T09:00"),
    async (phone) => {
      const records = [...(await phone.act(loadMonths("occurrences", ["2027-01"]))), ...phone.state().occurrences.live];
      expect(records.map(({ date }) => date.slice(8)).sort()).toEqual(["07", "08", "09", "10", "11"]);
    },
  ));
