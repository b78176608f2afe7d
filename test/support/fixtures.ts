import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { testPhone } from "./testPhone";

import { keyOf } from "../../Redux/storage/keys";

/** The documents that a release of this format stored. A file name has "_" where its key has ":". */
export const fixtureOf = (format) => {
  const folder = join(__dirname, `../fixtures/format-${format}`);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      file.replace(".json", "").replace("_", ":"),
      JSON.parse(readFileSync(join(folder, file))),
    ]),
  );
};

/** At the moment when the fixtures were stored, unless told otherwise, so that opening has nothing to bring up to date. */
export const phoneStoredIn = (format, documents = fixtureOf(format), options = {}) => {
  const entries = Object.entries(documents).map(([name, value]) => [keyOf(name, format), JSON.stringify(value)]);
  return testPhone({ at: "2027-01-02T12:10", entries: Object.fromEntries(entries), ...options });
};
