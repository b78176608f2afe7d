import type { OfType, Rule, RuleType } from "../../Blocking/kinds/kinds";
import type { BlockWindow } from "../../Blocking/windows";
import type { RootState } from "../state";
import { selectIsReadFor } from "./adhkar";
import { selectMark } from "./prayers";
import { selectIsQuranRead } from "./quran";
import { selectRulesById } from "./rules";

type IsDone<Type extends RuleType> = (
  state: RootState,
  window: OfType<BlockWindow, Type>,
  rule: OfType<Rule, Type>,
) => boolean;

const IS_DONE: { [Type in RuleType]: IsDone<Type> } = {
  prayer: (state, window) => !!selectMark(state, window),
  quran: selectIsQuranRead,
  morningAdhkar: selectIsReadFor,
  eveningAdhkar: selectIsReadFor,
  quiet: () => false,
};

const isDoneFor = <Type extends RuleType>(type: Type): IsDone<Type> => IS_DONE[type];

/** The slices from which the answer comes. */
export const worshipOf = ({ prayers, khatma, reading, adhkar }: RootState) => [prayers, khatma, reading, adhkar];

export const selectIsDone = (
  state: RootState,
  window: BlockWindow,
  rule = selectRulesById(state).get(window.ruleId),
): boolean => rule?.type === window.type && isDoneFor(window.type)(state, window, rule);

/*
Whether a window's worship is done. Completion is derived from this, so a stop between two writes loses nothing.
*/
