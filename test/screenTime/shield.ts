import { dueBlocks } from "./blocks";
import type { ScreenTimeState } from "./state";

export const offersPrayed = ({ blocks, reserve }: ScreenTimeState): boolean =>
  blocks.some(({ prayed }) => prayed) || !!reserve?.days.some((day) => day.offersPrayed);

/** Only of blocks that are already shielding, and never on a shield that may still say "Close". */
const prayersOnOffer = (state: ScreenTimeState, now: number) =>
  dueBlocks(state, now)
    .filter(({ id }) => !state.isCloseDrawn && state.stores.some((block) => block.id === id))
    .flatMap(({ prayed }) => prayed ?? []);

export const idsLiftedBySecondButton = (state: ScreenTimeState, now: number): string[] => {
  const prayers = prayersOnOffer(state, now);
  const earliest = Math.min(now, ...prayers.map(({ from }) => from));
  return prayers.filter(({ from }) => from === earliest).flatMap(({ ids }) => ids);
};

/** Like the real shield, it names every block that is due: it cannot tell which of them holds this app. */
export const faceOf = (state: ScreenTimeState, now: number) => {
  const [look, due] = [state.shield, dueBlocks(state, now)];
  if (!look) return null;
  const isQuiet = due.length > 0 && due.every((block) => block.isQuiet);
  const prayedButton = prayersOnOffer(state, now).length ? look.prayedButton : null;
  return {
    color: look.color,
    title: [...new Set(due.map(({ title }) => title))].join(look.separator) || look.generalTitle,
    body: isQuiet ? look.quietBody : look.body,
    mainButton: isQuiet ? look.quietButton : look.openButton,
    secondButton: offersPrayed(state) ? prayedButton : look.closeButton,
  };
};

/*
What the pretend shield says, and what its second button does.
*/
