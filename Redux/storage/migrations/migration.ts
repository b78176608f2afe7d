import type { Documents } from "../format";

/** It sees every document at once, so it can rename, split and merge them. Fields that are only new need no step: their schema gives the default. */
export type Migration = (documents: Documents) => Documents;

export type Fields = Record<string, unknown>;

export const isFields = (value: unknown): value is Fields =>
  typeof value === "object" && !!value && !Array.isArray(value);

// Stored values may be damaged. These pass on whatever has the wrong shape, for the schemas to find.
export const withFields = (value: unknown, change: (fields: Fields) => unknown): unknown =>
  isFields(value) ? change(value) : value;

export const withEach = (value: unknown, change: (fields: Fields) => unknown): unknown =>
  Array.isArray(value) ? value.map((each) => withFields(each, change)) : value;

/*
What a step from one stored format to the next is.
*/
