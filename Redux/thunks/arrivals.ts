import type { Period } from "../../Content/Adhkar/adhkar";
import { linkIn, type Link } from "../../Services/links";
import type { ReminderScreen } from "../../Services/reminders";
import { selectAdhkarDay } from "../selectors/adhkar";
import { selectActiveBlocks, selectIsBlockWaiting } from "../selectors/blocks";
import type { RootState } from "../state";
import { readClock } from "./clock";
import { actOnReminder } from "./reminderActions";
import { catchUpWithScreenTime } from "./report";
import type { AppThunk } from "./thunk";

export type Destination = { screen: ReminderScreen | "Reader" | "Qibla" } | { screen: "Adhkar"; period: Period };

interface Screens {
  show(destination: Destination): void;
  tell(message: string): void;
  /** The launch has led to its screen, or leads nowhere. */
  onLaunched(): void;
}

/** The set whose counts began last. */
const selectAdhkarPeriod = (state: RootState): Period =>
  selectAdhkarDay(state, "morning") > selectAdhkarDay(state, "evening") ? "morning" : "evening";

const destinationOf = (state: RootState, link: Link): Destination =>
  (
    ({
      home: { screen: "Home" },
      block: { screen: selectActiveBlocks(state).length ? "Completion" : "Home" },
      reader: { screen: "Reader" },
      adhkar: { screen: "Adhkar", period: selectAdhkarPeriod(state) },
      "adhkar/morning": { screen: "Adhkar", period: "morning" },
      "adhkar/evening": { screen: "Adhkar", period: "evening" },
      qibla: { screen: "Qibla" },
    }) as const
  )[link];

/** Leads to the right screen whenever the user comes into the app. Returns a function that stops it. */
export const followArrivals =
  (isLaunch: boolean, { show, tell, onLaunched }: Screens): AppThunk<() => void> =>
  (dispatch, getState, { device, screenTime, reminders, links }) => {
    // Closing a system sheet also makes the app active, but the user never left.
    let wasAway = device.presence() === "background";
    let arrivals = 0;

    // A link or a tap can come just before the app is active, when it has not read the clock yet.
    const arrive = (choose: (state: RootState) => Destination) => {
      wasAway = false;
      arrivals++;
      dispatch(readClock());
      show(choose(getState()));
    };
    const showAnyBlock = async () => {
      const arrival = arrivals;
      await dispatch(catchUpWithScreenTime());
      if (selectIsBlockWaiting(getState()) && arrival === arrivals) show({ screen: "Completion" });
    };
    if (isLaunch && !wasAway) void showAnyBlock().finally(onLaunched);
    else onLaunched();

    const stops = [
      () => arrivals++,
      device.onPresenceChange((presence) => {
        if (presence === "active" && wasAway) void showAnyBlock();
        if (presence !== "inactive") wasAway = presence === "background";
      }),
      screenTime.onShieldShown(() => arrive(() => ({ screen: "Completion" }))),
      links.onOpened((url) => arrive((state) => destinationOf(state, linkIn(url)))),
      reminders.onOpened(async ({ screen, prayer, action }) => {
        arrive(() => ({ screen: action ? "Home" : screen }));
        const message = action && prayer && (await dispatch(actOnReminder(action, prayer)));
        if (message) tell(message);
        if (action || screen === "Home") await showAnyBlock();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  };

/*
Launch, return from the background, the shield's button, a link, and a reminder or its buttons.
*/
