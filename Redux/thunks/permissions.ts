import { LIMITS } from "../../Blocking/kinds/kind";
import type { Rule } from "../../Blocking/kinds/kinds";
import type { PickedApps } from "../../Blocking/rule";
import type { Device, Presence } from "../../Services/services";
import { SECOND } from "../../Timekeeping/days";
import { selectHasAccess } from "../selectors/rules";
import { selectWording } from "../selectors/wording";
import { accessRead } from "../slices/access";
import { reminderPermissionRead } from "../slices/sync";
import { noted } from "./errors";
import type { AppThunk } from "./thunk";

const PATIENCE = 8 * SECOND;

/**
 * The user may take any time over a system sheet, so a call counts as hung only once the app has stayed in front with
 * no answer. The work goes on, and a late answer still takes effect.
 */
const unlessHung = <Result>(device: Device, work: Promise<Result>) =>
  new Promise<Result>((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const watch = (presence: Presence) => {
      clearTimeout(timer);
      if (presence === "active") timer = setTimeout(() => reject(new Error("No sheet and no answer")), PATIENCE);
    };
    const stop = device.onPresenceChange(watch);
    watch(device.presence());
    work.then(resolve, reject).finally(() => (stop(), clearTimeout(timer)));
  });

/** Answers whether Screen Time access was given. Rejects if the request itself fails or hangs. */
export const requestAccess =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { screenTime, device }) => {
    if (selectHasAccess(getState())) return true;
    const asking = screenTime.requestAuthorization().then((status) => dispatch(accessRead(status)));
    await dispatch(noted("requestAuthorization", unlessHung(device, asking)));
    return selectHasAccess(getState());
  };

/** Shows the system's picker, whose answer is null when cancelled. Rejects if it fails or hangs. */
export const pickApps =
  (
    { scope, appSelectionToken, revocationsAtPick }: Rule,
    onAnswer: (apps: PickedApps | null) => void,
  ): AppThunk<Promise<void>> =>
  (dispatch, getState, { screenTime, device }) => {
    const { t } = selectWording(getState());
    const { revocations } = getState().access;
    const picking = screenTime.presentPicker(revocationsAtPick === revocations ? appSelectionToken : "", scope, {
      title: t(`picker.${scope}`),
      done: t("common.done"),
      cancel: t("common.cancel"),
      reload: t("picker.reload"),
      caution: scope === "selected" ? t("picker.caution") : "",
      counts: Array.from({ length: LIMITS.selections + 1 }, (_, count) => t("picker.count", { number: count })),
      tooMany: t("picker.tooMany", { limit: LIMITS.selections }),
    });
    const answered = picking.then((picked) =>
      onAnswer(picked && { appSelectionToken: picked.token, appCount: picked.count, revocationsAtPick: revocations }),
    );
    return dispatch(noted("presentPicker", unlessHung(device, answered)));
  };

export const requestReminders =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { reminders }) => {
    dispatch(reminderPermissionRead(await reminders.requestPermission()));
  };

/*
The system's own sheets: Screen Time access, its app picker, and notifications.
*/
