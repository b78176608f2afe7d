import { PLACES } from "../../dev/phone/places";
import { SAMPLE_SIZES, sampleDocuments } from "../../dev/sample/sampleData";
import { documentsOf } from "../../Redux/state";
import { isMonth, sliceOf } from "../../Redux/storage/format";
import { loadMonths } from "../../Redux/thunks/history";
import { instantOf } from "../../Timekeeping/zone";
import { documentNamesIn } from "./storedDocuments";
import { testPhone } from "./testPhone";

/** Dhuhr has begun. */
export const NOON = "2027-01-07T12:10";

export const usedDocuments = (size = SAMPLE_SIZES.usual, language = "ar") =>
  sampleDocuments(size, language, instantOf(PLACES.Cairo.zone, ...NOON.split("T")));

export const usedPhone = async (documents = usedDocuments()) => {
  const phone = testPhone({ at: NOON, documents });
  await phone.launch();
  return phone;
};

/** Everything of the user's that the app shows, with every month loaded. Blocks that have not ended are left out. */
export const userDocuments = async (phone) => {
  for (const [kind, month] of documentNamesIn(phone.entries)
    .filter(isMonth)
    .map((name) => name.split(":")))
    await phone.act(loadMonths(kind, [month]));
  const { occurrences, ...others } = documentsOf(phone.state());
  return {
    ...Object.fromEntries(
      Object.entries(others).filter(([name, value]) => !sliceOf(name).onRestore && value.length !== 0),
    ),
    occurrences: { live: occurrences.live.filter(({ expiresAt }) => expiresAt <= phone.now) },
  };
};

/** Kills the app once this many more keys have been written or removed, copies included. */
export const stopAfterWrites = (phone, allowed) => (phone.beforeWrite = () => allowed-- === 0 && phone.stop());
