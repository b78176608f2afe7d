import { z } from "zod";

import { monthName } from "../../slices/history";
import { sliceOf, type Documents } from "../format";
import { keysOf, parseJson } from "../json";
import { isFields } from "../migrations/migration";
import { FORMAT, migrate } from "../migrations/migrations";
import { salvageAll, type Losses } from "../salvage";

export const MAX_BACKUP_MB = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1e6;

const APP = "Mawqut";

/** Each is the key of its message. */
export type Refusal = "empty" | "cutShort" | "damaged" | "foreign" | "newer" | "tooLarge" | "unreadable";

export interface Backup {
  madeAt: number;
  /** In today's format. */
  documents: Documents;
  losses: Losses;
}

const fileSchema = z.object({
  format: z.int().min(1),
  madeAt: z.iso.datetime({ offset: true }),
  documents: z.looseObject({ settings: z.looseObject({}) }),
});

const carried = <Value>(byName: Record<string, Value>) =>
  Object.fromEntries(Object.entries(byName).filter(([name]) => !sliceOf(name).onRestore));

/** JSON with each record of a list on one line. Indenting those too would add half to its size. */
const readable = (value: unknown, indent = ""): string => {
  const inner = `${indent}\t`;
  const block = (lines: string[]) => (lines.length ? `\n${inner}${lines.join(`,\n${inner}`)}\n${indent}` : "");
  if (isFields(value))
    return `{${block(keysOf(value).map((key) => `${JSON.stringify(key)}: ${readable(value[key], inner)}`))}}`;
  if (Array.isArray(value) && value.some(isFields)) return `[${block(value.map((each) => JSON.stringify(each)))}]`;
  return JSON.stringify(value);
};

export const backupText = (documents: Documents, at: number): string =>
  `${readable({ app: APP, format: FORMAT, madeAt: new Date(at).toISOString(), documents: carried(documents) })}\n`;

const bytesOf = (text: string) => new TextEncoder().encode(text).length;

/** A file that could not be restored would be no backup, so the oldest months of blocks make room. */
export const backupWithinLimit = (documents: Documents, at: number) => {
  const text = backupText(documents, at);
  let excess = bytesOf(text) - MAX_BACKUP_BYTES;
  if (excess <= 0) return { text, isWhole: true };
  const kept = { ...documents };
  for (const name of Object.keys(documents).sort()) {
    if (excess <= 0 || !name.startsWith(monthName("occurrences", ""))) continue;
    excess -= bytesOf(JSON.stringify(documents[name]));
    delete kept[name];
  }
  return { text: backupText(kept, at), isWhole: false };
};

export const parseBackup = (text: string): Backup | Refusal => {
  // Trimming also takes off a byte-order mark.
  const json = text.trim();
  if (!json) return "empty";
  const file = parseJson(json);
  if (file === undefined && json.startsWith("{") && json.includes(`"${APP}"`))
    return json.endsWith("\n}") ? "damaged" : "cutShort";
  if (!isFields(file) || file.app !== APP) return "foreign";
  if (Number(file.format) > FORMAT) return "newer";
  const { data } = fileSchema.safeParse(file);
  if (!data) return "damaged";
  const { documents, losses } = salvageAll(migrate(data.documents, data.format));
  return { madeAt: Date.parse(data.madeAt), documents: carried(documents), losses: carried(losses) };
};

/*
Writes and reads the backup file.
*/
