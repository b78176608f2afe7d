import type { QuietRule } from "../../Blocking/kinds/quiet";
import { newRule, type PickedApps } from "../../Blocking/rule";
import { weekFrom } from "../../Timekeeping/days";
import { PRAYERS } from "../../Timekeeping/methods";
import { selectPlanRule } from "../selectors/quranPortion";
import { selectEndOfRamadan, selectRamadanRules, selectRamadanYear } from "../selectors/ramadan";
import { ramadanAnswered } from "../slices/ramadan";
import { startNewKhatma } from "./khatma";
import { planKhatma } from "./khatmaPlan";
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
    if (!khatma && made.khatma) dispatch(deleteRule(made.khatma.id));
    if (!tarawih && made.tarawih) dispatch(deleteRule(made.tarawih.id));

    if (khatma && !made.khatma) {
      dispatch(startNewKhatma());
      const plan = {
        afterPrayers: [...PRAYERS],
        days: weekFrom(0),
        ramadanOf,
        ...(!selectPlanRule(getState()) && apps),
      };
      dispatch(planKhatma(selectEndOfRamadan(getState()), plan));
    }
    if (tarawih && !made.tarawih) {
      dispatch(saveRule({ ...newRule(device.newId(), "quiet", clock.now()), ...TARAWIH, ...apps, ramadanOf }));
    }
  };

/*
The one set-up for Ramadan. Its rules belong to that year's Ramadan, so they end at Eid.
*/
