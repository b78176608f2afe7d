import type { Documents } from "../format";
import { migrateAlerts } from "./format2/alerts";
import { migrateDaily } from "./format2/daily";
import { migrateOccurrences } from "./format2/occurrences";
import { migrateQuran } from "./format2/quran";
import { migrateRules } from "./format2/rules";
import { migrateSettings } from "./format2/settings";
import type { Migration } from "./migration";

/** The steps that lead to each format from the one before. */
export type Migrations = Record<number, Migration[]>;

export const MIGRATIONS: Migrations = {
  // A getter, so that a launch with nothing to migrate evaluates none of them.
  get 2() {
    return [migrateSettings, migrateAlerts, migrateQuran, migrateDaily, migrateOccurrences, migrateRules];
  },
};

export const latestFormat = (migrations: Migrations): number => Math.max(...Object.keys(migrations).map(Number));

export const FORMAT = latestFormat(MIGRATIONS);

export const migrate = (documents: Documents, from: number, migrations = MIGRATIONS): Documents => {
  const steps = Object.entries(migrations).flatMap(([format, own]) => (Number(format) > from ? own : []));
  const migrated = steps.reduce((latest, step) => step(latest), documents);
  return Object.fromEntries(Object.entries(migrated).filter(([, value]) => value !== undefined));
};

/*
The migrations, numbered by the format that each produces.
*/
