import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import { selectHasAccess } from "../selectors/rules";
import { selectWording } from "../selectors/wording";
import { accessRead } from "../slices/access";
import { reminderPermissionRead } from "../slices/sync";
import type { AppThunk } from "./thunk";

export type PickedApps = Pick<Rule, "appSelectionToken" | "appCount" | "revocationsAtPick">;

/** Answers whether Screen Time access was given. Rejects if the request itself fails. */
export const requestAccess =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { screenTime }) => {
    if (!selectHasAccess(getState())) dispatch(accessRead(await screenTime.requestAuthorization()));
    return selectHasAccess(getState());
  };

/** Shows the system's picker. Null when cancelled; rejects if it fails. */
export const pickApps =
  ({ scope, appSelectionToken, revocationsAtPick }: Rule): AppThunk<Promise<PickedApps | null>> =>
  async (_, getState, { screenTime }) => {
    const { t } = selectWording(getState());
    const { revocations } = getState().access;
    const picked = await screenTime.presentPicker(revocationsAtPick === revocations ? appSelectionToken : "", scope, {
      title: t(`picker.${scope}`),
      done: t("common.done"),
      cancel: t("common.cancel"),
      counts: Array.from({ length: LIMITS.selections + 1 }, (_, count) => t("picker.count", { number: count })),
      tooMany: t("picker.tooMany", { limit: LIMITS.selections }),
    });
    return picked && { appSelectionToken: picked.token, appCount: picked.count, revocationsAtPick: revocations };
  };

export const requestReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { reminders }) => {
    dispatch(reminderPermissionRead(await reminders.requestPermission()));
  };

/*
The system's own sheets: Screen Time access, its app picker, and notifications.
*/
