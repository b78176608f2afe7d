import type { Wording } from "../../../Language/wording";
import { isDocumentName, sliceOf, SUBJECTS } from "../../../Redux/storage/format";
import type { Losses } from "../../../Redux/storage/salvage";

/** "rules (1 entry) and tasks". Empty if nothing of the user's was lost. */
export const lossesInWords = (losses: Losses, { t, list }: Wording): string =>
  list(
    SUBJECTS.flatMap((each) => {
      const own = Object.entries(losses).filter(([name]) => isDocumentName(name) && sliceOf(name).subject === each);
      if (!own.length) return [];
      const [subject, count] = [t(`recovery.${each}`), own.reduce((sum, [, lost]) => sum + lost, 0)];
      return own.every(([, lost]) => lost) ? t("recovery.lost", { subject, count }) : subject;
    }),
  );

/*
Names what damage has cost, in storage or in a backup.
*/
