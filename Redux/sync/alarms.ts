import type { Alarms } from "../../Services/alarms";
import { withTimeout } from "../../Services/withTimeout";
import { MINUTE, SECOND } from "../../Timekeeping/days";
import { selectRings, type Ring } from "../selectors/alarm";
import { selectWording } from "../selectors/wording";
import { alarmsAnswered } from "../slices/alarmStatus";
import { noteError } from "../thunks/errors";
import type { AppThunk } from "../thunks/thunk";

const CALL_DEADLINE = 5 * SECOND;
/** Cancelling would silence an alarm that is ringing, so one that has just fallen due is left alone. */
const RINGS_FOR = 30 * MINUTE;

const hex = (value: number, digits: number) => value.toString(16).padStart(digits, "0");
const hashOf = (text: string) => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) >>> 0, 0);

// iOS gives back only ids, so an id holds all that could differ: the words and the time.
const idOf = ({ at, title }: Ring) => `${hex(hashOf(title), 8)}-0000-4000-8000-${hex(at, 12)}`;
const timeOf = (id: string) => parseInt(id.slice(-12), 16);

const handOver =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { alarms, clock }) => {
    const ask = <Answer>(call: Promise<Answer>) => withTimeout(CALL_DEADLINE, call);
    let { permission } = getState().alarmStatus;
    let taken = 0;
    try {
      permission = await ask(alarms.getPermission());
      if (permission === "granted") {
        const held = await ask(alarms.list());
        const stopLabel = selectWording(getState()).t("alarm.stop");
        const wanted = selectRings(getState()).map((ring) => ({
          id: idOf(ring),
          at: ring.at,
          title: ring.title,
          stopLabel,
        }));
        const mayBeRinging = (id: string) => timeOf(id) <= clock.now() && timeOf(id) > clock.now() - RINGS_FOR;
        for (const id of held) {
          if (!mayBeRinging(id) && !wanted.some((alarm) => alarm.id === id)) await ask(alarms.cancel(id));
        }
        for (const alarm of wanted) {
          if (signal.aborted) return;
          if (!held.includes(alarm.id) && alarm.at > clock.now()) await ask(alarms.schedule(alarm));
          taken++;
        }
      }
      if (!signal.aborted) dispatch(alarmsAnswered({ permission, failedAfter: null }));
    } catch (error) {
      dispatch(noteError("alarms", error));
      if (!signal.aborted) dispatch(alarmsAnswered({ permission, failedAfter: taken }));
    }
  };

const lastHandOver = new WeakMap<Alarms, Promise<void>>();

/** One at a time, so that each sees all that the one before has set. Once `signal` aborts, another is on its way. */
export const publishAlarms =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  (dispatch, _, { alarms }) => {
    const turn = Promise.resolve(lastHandOver.get(alarms)).then(() => dispatch(handOver(signal)));
    lastHandOver.set(alarms, turn);
    return turn;
  };

/*
Brings the system's alarms in line with the rings wanted, soonest first. Those that it refuses become notifications,
and the next reading of the clock tries again.
*/
