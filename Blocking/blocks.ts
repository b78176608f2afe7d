import { firmest, type Firmness } from "./firmness";
import { kindOf, type Rule } from "./kinds/kinds";
import { verdictOn, type Occurrence } from "./occurrence";

/** One act of worship that apps wait for. Several rules for the same prayer make one block. */
export type Block = Occurrence & {
  /** The same for as long as the block lasts. */
  key: string;
  ids: string[];
  /** Undefined once the rule is deleted, and where several rules share the block. */
  rule: Rule | undefined;
  /** That of its firmest rule. */
  firmness: Firmness;
};

// A block is in the first of these states that any of its occurrences is in.
const PRECEDENCE = ["active", "completed", "scheduled", "missed", "skipped", "kept", "expired"];

const rank = (occurrence: Occurrence) =>
  PRECEDENCE.indexOf(verdictOn(occurrence) ?? occurrence.state) * 4 +
  Number(occurrence.shieldedSince === null) * 2 +
  Number(kindOf(occurrence).owesNothing(occurrence));

export const blocksOf = (occurrences: Occurrence[], rules: Map<string, Rule>): Block[] => {
  const blocks = new Map<string, Block>();
  for (const occurrence of occurrences) {
    const [known, rule] = [blocks.get(occurrence.blockKey), rules.get(occurrence.ruleId)];
    blocks.set(occurrence.blockKey, {
      ...(known && rank(known) <= rank(occurrence) ? known : occurrence),
      key: occurrence.blockKey,
      ids: [...(known?.ids ?? []), occurrence.id],
      name: !known || known.name === occurrence.name ? occurrence.name : "",
      rule: !known || known.rule === rule ? rule : undefined,
      firmness: firmest([known?.firmness, rule?.firmness]),
    });
  }
  return [...blocks.values()];
};

/*
Groups occurrences by the worship that ends them.
*/
