import type { Wording } from "../../../Language/wording";
import { runsOf } from "../../../Worship/khatma";

export const listedPages = (pages: number[], { t, n }: Wording): string =>
  runsOf(pages)
    .map(({ first, last }) => n(first === last ? first : `${first}–${last}`))
    .join(t("khatma.comma"));

/*
Pages as they are written: "1–3, 7".
*/
