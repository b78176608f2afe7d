import { weakMapMemoize } from "@reduxjs/toolkit";

import type { PlannedWindow, Reserve, RuleTerms, ScheduledBlock } from "../../Services/screenTime";
import { DAY } from "../../Timekeeping/days";
import { bySpan, distinctSpans, MAX_ACTIVITIES } from "./activities";
import { storedDay, type ScreenTimeState, type Span, type StoredDay } from "./state";

const blocksIn = weakMapMemoize((day: StoredDay, rules: RuleTerms[] | undefined): ScheduledBlock[] =>
  (JSON.parse(day.text) as PlannedWindow[]).flatMap((window) => {
    const terms = rules?.find(({ ruleId }) => ruleId === window.ruleId);
    return terms ? { ...terms, ...window } : [];
  }),
);
const idsOf = weakMapMemoize((records: { id: string }[]) => new Set(records.map(({ id }) => id)));
const spanOf = ({ startsAt, expiresAt }: PlannedWindow): Span => [startsAt, expiresAt];
const dueFrom = ({ postponed }: ScreenTimeState, { id, startsAt }: PlannedWindow) =>
  Math.max(startsAt, postponed.find((later) => later.id === id)?.until ?? -Infinity);

/** The blocks whose planned window, with both of its edges, meets these times. Soonest first. */
export const blocksMeeting = ({ blocks, reserve }: ScreenTimeState, from: number, to = from): ScheduledBlock[] =>
  (reserve?.days ?? [])
    .filter((day) => day.from <= to && from <= day.to)
    .reduce((found, day) => found.concat(blocksIn(day, reserve?.rules)), blocks)
    .filter(({ startsAt, expiresAt }) => startsAt <= to && from <= expiresAt)
    .sort((a, b) => bySpan(spanOf(a), spanOf(b)));

export const dueBlocks = (state: ScreenTimeState, now: number): ScheduledBlock[] =>
  blocksMeeting(state, now).filter(
    (block) => !idsOf(state.lifted).has(block.id) && dueFrom(state, block) <= now && now < block.expiresAt,
  );

/** The soonest blocks that are neither lifted nor over, each with what its activity must span. */
export const standing = (state: ScreenTimeState, now: number): { block: ScheduledBlock; span: Span }[] => {
  const standingOf = (blocks: ScheduledBlock[]) =>
    blocks
      .filter(({ id, expiresAt }) => expiresAt > now && !idsOf(state.lifted).has(id))
      .map((block) => {
        const from = dueFrom(state, block);
        return { block, span: [from < block.expiresAt ? from : block.startsAt, block.expiresAt] as Span };
      });
  const found = standingOf(state.blocks);
  for (const day of state.reserve?.days ?? []) {
    if (day.to <= now) continue;
    const ahead = found.map(({ span }) => span).filter(([start]) => now < start && start < day.from);
    if (distinctSpans(ahead).length > MAX_ACTIVITIES) break;
    found.push(...standingOf(blocksIn(day, state.reserve?.rules)));
  }
  return found.sort((a, b) => bySpan(a.span, b.span));
};

/** The old plan's ended windows are kept for a day, in case the clock is ahead. */
export const withPlan = (
  state: ScreenTimeState,
  blocks: ScheduledBlock[],
  reserve: Reserve,
  now: number,
): ScreenTimeState => {
  const previous = state.reserve?.days ?? [];
  const own = state.reserve && {
    ...state.reserve,
    days: previous.filter(({ replacedAt }) => replacedAt === undefined),
  };
  const ended = blocksMeeting({ ...state, reserve: own }, -Infinity, now)
    .filter(({ id, expiresAt }) => expiresAt <= now && !idsOf(state.lifted).has(id) && !idsOf(blocks).has(id))
    .map(({ id, ruleId, startsAt, expiresAt, title, prayed, note }) => ({
      id,
      ruleId,
      startsAt,
      expiresAt,
      title,
      prayed,
      note,
    }));
  const days = [
    ...reserve.days.filter((day) => day.length).map((day) => storedDay(day)),
    ...(ended.length ? [{ ...storedDay(ended), offersPrayed: false, replacedAt: now }] : []),
    ...previous.filter(({ replacedAt = Infinity }) => now - DAY <= replacedAt && replacedAt <= now),
  ].sort((a, b) => a.from - b.from);
  const rules = [...new Map([...reserve.rules, ...blocks].map((terms) => [terms.ruleId, terms])).values()].map(
    ({ ruleId, token, scope, blocksWebsites, locksPhone, isQuiet }) => ({
      ruleId,
      token,
      scope,
      blocksWebsites,
      locksPhone,
      isQuiet,
    }),
  );
  return { ...state, blocks, reserve: { rules, days, endsAt: reserve.endsAt } };
};

/*
The pretend Screen Time's plan: storing it, and reading blocks from it.
*/
