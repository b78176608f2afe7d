import type { QuietRule } from "../../Blocking/kinds/quiet";
import { newRule, type PickedApps } from "../../Blocking/rule";
import { PRAYERS } from "../../Timekeeping/methods";
import { selectPlanRule } from "../selectors/quranPortion";
import { selectEndOfRamadan, selectRamadanRules, selectRamadanYear } from "../selectors/ramadan";
import { ramadanAnswered } from "../slices/ramadan";
import { startNewKhatma } from "./khatma";
import { chooseFinishDate, planKhatma } from "./khatmaPlan";
import { deleteRule, saveRule } from "./rules";
import type { AppThunk } from "./thunk";

export interface RamadanChoices {
  khatma: boolean;
  iftarMinutes: number | null;
  tarawih: boolean;
}

export const TARAWIH = {
  from: { anchor: "isha", minutes: 20 },
  until: { anchor: "isha", minutes: 90 },
} satisfies Partial<QuietRule>;

/** Makes what is chosen and is not there yet, and removes what an earlier set-up made and is no longer chosen. */
export const setUpRamadan =
  ({ khatma, iftarMinutes, tarawih }: RamadanChoices, apps: PickedApps): AppThunk =>
  (dispatch, getState, { device, clock }) => {
    const [ramadanOf, made] = [selectRamadanYear(getState()), selectRamadanRules(getState())];
    dispatch(ramadanAnswered({ year: ramadanOf, minutes: iftarMinutes }));
    if (!khatma && made.khatma) dispatch(chooseFinishDate(null));
    // The user's own plan is only turned off.
    for (const rule of [!khatma && made.khatma, !tarawih && made.tarawih]) {
      if (!rule || !rule.ramadanOf) continue;
      dispatch(saveRule({ ...rule, enabled: false }));
      dispatch(deleteRule(rule.id));
    }

    if (khatma && !made.khatma) {
      dispatch(startNewKhatma());
      const fresh = { afterPrayers: [...PRAYERS], ramadanOf, ...apps };
      dispatch(planKhatma(selectEndOfRamadan(getState()), selectPlanRule(getState()) ? {} : fresh));
    }
    if (tarawih && !made.tarawih) {
      dispatch(saveRule({ ...newRule(device.newId(), "quiet", clock.now()), ...TARAWIH, ...apps, ramadanOf }));
    }
  };

/*
The one set-up for Ramadan. Its rules belong to that year's Ramadan, so they end at Eid.
*/
