import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { testPhone } from "./testPhone";

import { keyOf } from "../../Redux/storage/keys";

/** What a release of this format stored, by file. A file name has "_" where its key has ":". */
export const fixtureOf = (format) => {
  const folder = join(__dirname, `../fixtures/format-${format}`);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      file.replace(".json", "").replace("_", ":"),
      JSON.parse(readFileSync(join(folder, file))),
    ]),
  );
};

export const FIXTURE_TIME = "2027-01-02T12:10";

/** From format 2 on, a fixture is every key with its text. */
const entriesIn = (format, documents) =>
  format > 1
    ? documents.entries
    : Object.fromEntries(
        Object.entries(documents).map(([name, value]) => [keyOf(name, format), JSON.stringify(value)]),
      );

/** At the moment when the fixtures were stored, unless told otherwise, so that opening has nothing to bring up to date. */
export const phoneStoredIn = (format, documents = fixtureOf(format), options = {}) =>
  testPhone({ at: FIXTURE_TIME, entries: entriesIn(format, documents), ...options });
