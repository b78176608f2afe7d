import { FORMAT } from "./migrations/migrations";

export const KEY_PREFIX = "mawqut:";

export const keyOf = (name: string, format = FORMAT): string => `${KEY_PREFIX}v${format}:${name}`;

export const partKeyOf = (key: string, part: string): string => `${key}#${part}`;

export const copyKeyOf = (key: string): string => `${key}~copy`;

export const damagedKeyOf = (name: string): string => `${KEY_PREFIX}damaged:${name}`;

const DOCUMENT_KEY = new RegExp(`^${KEY_PREFIX}v(\\d+):([^#~]+)(?:#([^~]+))?(~copy)?$`);

/** Which document a key belongs to, if any. */
export const parseKey = (key: string) => {
  const [, format, name, part, copy] = DOCUMENT_KEY.exec(key) ?? [];
  return name ? { key, name, format: Number(format), part, isCopy: !!copy } : undefined;
};

/*
The keys under which a document, its parts and their copies are stored.
*/
