import type { Rule } from "./kinds/kinds";
import type { Occurrence } from "./occurrence";

/** One act of worship that apps wait for. Several rules for the same prayer make one block. */
export type Block = Occurrence & {
  /** The same for as long as the block lasts. */
  key: string;
  ids: string[];
  /** Undefined once the rule is deleted, and where several rules share the block. */
  rule: Rule | undefined;
};

// A shared block is in the first of these states that any of its occurrences is in.
const PRECEDENCE: Occurrence["state"][] = ["active", "completed", "scheduled", "expired", "skipped"];

const rank = ({ state, handedAt }: Occurrence) => PRECEDENCE.indexOf(state) * 2 + Number(handedAt === null);

export const blockKey = (occurrence: Occurrence): string =>
  occurrence.type === "prayer" ? `${occurrence.date}_${occurrence.prayer}` : occurrence.id;

export const blocksOf = (occurrences: Occurrence[], rules: Map<string, Rule>): Block[] => {
  const blocks = new Map<string, Block>();
  for (const occurrence of occurrences) {
    const key = blockKey(occurrence);
    const known = blocks.get(key);
    blocks.set(key, {
      ...(known && rank(known) <= rank(occurrence) ? known : occurrence),
      key,
      ids: [...(known?.ids ?? []), occurrence.id],
      rule: known ? undefined : rules.get(occurrence.ruleId),
    });
  }
  return [...blocks.values()];
};

/*
Groups occurrences by the worship that ends them.
*/
