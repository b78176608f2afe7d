import type { Block } from "../../Blocking/blocks";
import type { RuleType } from "../../Blocking/kinds/kinds";
import { finish, isActive } from "../../Blocking/occurrence";
import { withTimeout } from "../../Services/withTimeout";
import { MINUTE } from "../../Timekeeping/days";
import { selectActiveBlocks, selectLater } from "../selectors/blocks";
import { selectIsDone } from "../selectors/done";
import { selectActive } from "../selectors/occurrences";
import { selectRulesById } from "../selectors/rules";
import { planRequested } from "../slices/sync";
import { noted } from "./errors";
import { announceRelease, LIFT_DEADLINE } from "./lifts";
import { amendOccurrences } from "./occurrences";
import type { AppThunk } from "./thunk";

/** "I can't right now". */
export const skipBlocks =
  (ids: string[]): AppThunk =>
  (dispatch, _, { clock }) =>
    dispatch(amendOccurrences(ids, (each) => (isActive(each) ? finish(each, "skipped", clock.now()) : each)));

/** After worship is taken back: each completed block of that kind which is still in its window, and now undone, begins again. */
export const reopenBlocks =
  (type: RuleType): AppThunk =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const undone = state.occurrences.live
      .filter((each) => each.type === type && selectRulesById(state).get(each.ruleId)?.type === type)
      .filter((each) => each.state === "completed" && each.expiresAt > clock.now() && !selectIsDone(state, each));
    dispatch(
      amendOccurrences(
        undone.map(({ id }) => id),
        (each) => ({ ...each, state: "expired", final: false }),
      ),
    );
  };

/** "Later", for every running block that allows it. Answers whether this one does; rejects if Screen Time refuses. */
export const postponeBlock =
  (block: Block, minutes: number): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { clock, screenTime }) => {
    const idsOf = (each: Block) => {
      const later = selectLater(getState(), each, clock.now());
      return later.minutes.includes(minutes) ? later.ids : [];
    };
    if (!idsOf(block).length) return false;
    const ids = selectActiveBlocks(getState()).flatMap(idsOf);
    const until = clock.now() + minutes * MINUTE;
    // Counted from now, so that a call that hangs, is retried and then answers counts once.
    const used = new Map(selectActive(getState()).map(({ id, later }) => [id, later?.times]));
    const postponing = screenTime.postpone(ids, until).then(() => {
      dispatch(
        amendOccurrences(ids, (each) => ({
          ...each,
          later: { until, times: (used.get(each.id) ?? 0) + 1 },
        })),
      );
      dispatch(announceRelease(selectActive(getState()).filter(({ id }) => ids.includes(id))));
      dispatch(planRequested());
    });
    await dispatch(noted("postpone", withTimeout(LIFT_DEADLINE, postponing)));
    return true;
  };

/** Clears what Screen Time holds, and hands it the plan afresh. Rejects if it does not answer. */
export const repairBlocking =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, { screenTime }) =>
    dispatch(noted("repair", withTimeout(LIFT_DEADLINE, screenTime.cancelAll()))).finally(() =>
      dispatch(planRequested()),
    );

/** Lifts whatever Screen Time is shielding, without relying on the app's own data. Rejects if it does not answer. */
export const endCurrentBlocks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { screenTime }) => {
    const { shieldingIds } = await withTimeout(LIFT_DEADLINE, screenTime.getReport());
    await withTimeout(LIFT_DEADLINE, Promise.all(shieldingIds.map((id) => screenTime.lift(id, "skipped"))));
    dispatch(planRequested());
  };

/*
The ways out of a block, other than its worship.
*/
