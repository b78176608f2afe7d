declare const list: {
  /** "country state zone". */
  regions: string[];
  /** By "US" or "US.MN": English, Arabic, and what else people type for it. */
  areaNames: Record<string, string[]>;
  /** Fourteen base-36 digits a city: latitude, longitude, height, size and region. */
  places: string;
  // The rest have a line for each city, after a first line break.
  /** Percent-encoded, since Hermes stores a text that is all ASCII at half the size. */
  latinNames: string;
  arabicNames: string;
  /**
   * "=cairo,kairo,##egypt,": folded, with "=" before the city's own names and a comma after each.
   * A country's names follow "##" in its capital's line, and "#" in its largest cities'.
   */
  latinKeys: string;
  arabicKeys: string;
  consonants: string;
};

export = list;

/*
What makeCities.mjs writes, largest city first. It is CommonJS because Node's import() refuses plain JSON.
*/
