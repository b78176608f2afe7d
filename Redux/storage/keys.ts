import { FORMAT } from "./migrations/migrations";

export const KEY_PREFIX = "mawqut:";

export const keyOf = (name: string, format = FORMAT): string => `${KEY_PREFIX}v${format}:${name}`;

export const parseKey = (key: string) => {
  const [, format, name] = new RegExp(`^${KEY_PREFIX}v(\\d+):(.+)$`).exec(key) ?? [];
  return name ? { key, name, format: Number(format) } : undefined;
};

/*
The key under which a document is stored.
*/
