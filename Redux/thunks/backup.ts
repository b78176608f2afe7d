import { restoreFinished } from "../slices/recovery";
import { documentsOf } from "../state";
import {
  backupWithinLimit,
  MAX_BACKUP_BYTES,
  parseBackup,
  type Backup,
  type Refusal,
} from "../storage/backup/backupFile";
import { restoredOn, withoutThisPhone } from "../storage/backup/transfer";
import { readClock } from "./clock";
import { applyDirection } from "./data";
import { noted, noteError } from "./errors";
import { requestReminders } from "./permissions";
import type { AppThunk } from "./thunk";
import { wake } from "./wake";

/** Answers whether everything fitted. Rejects if a month cannot be read, or the file cannot be written. */
export const backUp =
  (): AppThunk<Promise<boolean>> =>
  async (_, getState, { persistence, files, clock }) => {
    const months = await persistence.readUnloaded();
    const { text, isWhole } = backupWithinLimit(
      { ...documentsOf(withoutThisPhone(getState())), ...months },
      clock.now(),
    );
    await files.share(`Mawqut-${getState().clock.today}.json`, text);
    return isWhole;
  };

/** Changes nothing. Null when cancelled. */
export const chooseBackup =
  (): AppThunk<Promise<Backup | Refusal | null>> =>
  async (dispatch, _, { files }) => {
    try {
      const file = await files.choose();
      return file && (file.size > MAX_BACKUP_BYTES ? "tooLarge" : parseBackup(await file.text()));
    } catch (error) {
      dispatch(noteError("chooseBackup", error));
      return "unreadable";
    }
  };

/** All or nothing. Rejects if storage refuses. */
export const restoreBackup =
  ({ documents }: Backup): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    dispatch(readClock());
    await dispatch(noted("restore", persistence.restore(documentsOf(restoredOn(getState(), documents)))));
    void dispatch(wake());
    dispatch(applyDirection());
  };

/** A restore takes the place of onboarding, so it asks for notifications too. */
export const finishRestore =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    if (getState().sync.reminderPermission === "undetermined") await Promise.allSettled([dispatch(requestReminders())]);
    dispatch(restoreFinished());
    // The app may have been killed before the restore could do this.
    if (await persistence.save()) dispatch(applyDirection());
  };

/*
Making a backup, and restoring one.
*/
