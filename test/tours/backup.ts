import { chooseFile, sampleBackup } from "../support/backupSteps";
import { allow, button, cancel } from "../support/tourSteps";

const next = (phone) => phone.row(phone.t("backup.chooseFor", { rule: "" })).click();
const pick = (phone) => phone.pickApps("instagram");

export default [
  { fresh: true },
  {
    refused: [(phone) => chooseFile(phone, sampleBackup("en").slice(0, 999))],
    contents: [cancel, (phone) => chooseFile(phone, sampleBackup(phone.wording.language).replace('"teal"', '"pink"'))],
    apps: [button("backup.confirm"), next, allow, pick],
    ready: [next, pick, next, pick, next, pick],
  },
];
