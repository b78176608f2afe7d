import { test } from "@playwright/test";
import { writeFileSync } from "node:fs";

import { backupText } from "../../Redux/storage/backup/backupFile";
import { usedDocuments } from "./usedPhone";

export const sampleBackup = (language) => backupText(usedDocuments(undefined, language), Date.UTC(2027, 0, 7, 6));

/** Taps Restore, on the first screen or in Settings, and chooses a file with these contents. */
export const chooseFile = async (phone, contents) => {
  const path = test.info().outputPath("backup.json");
  writeFileSync(path, contents);
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.row(phone.t("backup.restore")).click();
  await (await chooser).setFiles(path);
};
