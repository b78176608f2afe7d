import { checksum, isSameJson } from "./json";
import { copyKeyOf, partKeyOf } from "./keys";
import { assemble, partsOf, type Layout } from "./layout";

/** Null if there is no such key. */
type ReadText = (key: string) => Promise<string | null>;

type Check = (value: unknown) => { value: unknown; lost: number };

export interface StoredDocument {
  value: unknown;
  /** None if storage does not hold exactly this value, so that it must be written afresh. */
  layout?: Layout;
  /** Set if no copy made up for it: how many records were lost, and the texts as they were found. */
  damage?: { lost: number; texts: string[] };
}

/** Reads a copy only in place of something damaged. Rejects if a read fails. */
export const readDocument = async (key: string, readText: ReadText, check: Check): Promise<StoredDocument> => {
  let hasUsedCopy = false;
  const readCopy = (of: string) => {
    hasUsedCopy = true;
    return readText(copyKeyOf(of));
  };

  const readPart = async (part: string) => {
    const text = (await readText(partKeyOf(key, part))) ?? "";
    if (checksum(text) === part) return text;
    const copy = (await readCopy(partKeyOf(key, part))) ?? "";
    return checksum(copy) === part || !text ? copy : text;
  };

  const readFrom = async (head: string) => {
    const parts = partsOf(head);
    const texts = await Promise.all(parts.map(readPart));
    const found = assemble(head, (part) => texts[parts.indexOf(part)] ?? "");
    const { value, lost } = check(found.value);
    if (lost || !found.layout) return { value, damage: { lost: found.layout ? lost : 0, texts: [head, ...texts] } };
    if (hasUsedCopy) return { value };
    if (!parts.length) return { value, layout: found.layout };
    // The state then shares its records with the layout, so finding a change is quick.
    return isSameJson(found.value, value) ? found : { value };
  };

  const own: StoredDocument = await readFrom((await readText(key)) ?? "");
  const copyHead = own.damage && (await readCopy(key));
  if (!copyHead) return own;
  const copy: StoredDocument = await readFrom(copyHead);
  const sizeOf = ({ value }: StoredDocument) => JSON.stringify(value ?? null).length;
  return !copy.damage || sizeOf(copy) > sizeOf(own) ? copy : own;
};

/*
Reads one document: its own keys, then their copies, then whatever can be saved.
*/
