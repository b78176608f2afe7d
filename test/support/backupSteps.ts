import { backupText } from "../../Redux/storage/backup/backupFile";
import { usedDocuments } from "./usedPhone";

export const sampleBackup = (language) => backupText(usedDocuments(undefined, language), Date.UTC(2027, 0, 7, 6));

/** Taps Restore, on the first screen or in Settings, and chooses a file with these contents. */
export const chooseFile = async (phone, contents) => {
  const chooser = phone.page.waitForEvent("filechooser");
  await phone.row(phone.t("backup.restore")).click();
  await (await chooser).setFiles({ name: "backup.json", mimeType: "application/json", buffer: Buffer.from(contents) });
};
