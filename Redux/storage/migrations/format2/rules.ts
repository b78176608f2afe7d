import { z } from "zod";
import { zoneInFormat1 } from "./zone";

import { dayAt } from "../../../../Timekeeping/zone";
import { withEach, withFields, type Fields, type Migration } from "../migration";

/** It ended at any hour, and silenced prayer alerts. */
const pauseFrom = ({ scope, until }: Fields, zone: string) => {
  const end = z.number().min(0).max(1e14).safeParse(until).data;
  return {
    holds: scope === "all" ? ["prayer", "quran", "adhkar", "quiet", "alerts"] : ["prayer", "alerts"],
    madeOn: "1970-01-01",
    endsOn: end ? dayAt(zone, end) : until,
    endsAt: end,
  };
};

export const migrateRules: Migration = ({ access, rules, ...others }) => ({
  ...others,
  access: withFields(access, ({ grant, ...rest }) => ({ ...rest, revocations: grant })),
  rules: withFields(rules, ({ list, pause, ...rest }) => ({
    ...rest,
    pause: withFields(pause, (fields) => pauseFrom(fields, zoneInFormat1(others.settings))),
    list: withEach(list, ({ pickedUnderGrant, ...rule }) => ({
      ...rule,
      revocationsAtPick: pickedUnderGrant,
      blocksWebsites: rule.scope === "allExcept",
    })),
  })),
});

/*
Rules and access, from format 1 to 2.
*/
