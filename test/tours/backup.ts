import { chooseFile, sampleBackup } from "../support/backupSteps";
import { button, cancel, tab } from "../support/tourSteps";

const next = (phone) => phone.row(phone.t("backup.chooseFor", { rule: "" })).click();
const pick = (phone) => phone.pickApps("instagram");

export default [
  {},
  {
    refused: [tab("tabs.Settings"), (phone) => chooseFile(phone, sampleBackup("en").slice(0, 999))],
    contents: [cancel, (phone) => chooseFile(phone, sampleBackup(phone.wording.language).replace('"teal"', '"pink"'))],
    apps: [button("backup.confirm")],
    ready: [next, pick],
  },
];
