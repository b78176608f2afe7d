import { copyKeyOf, keyOf } from "../../Redux/storage/keys";
import { freshScreenTime } from "../../test/inMemoryScreenTime";
import { clock } from "../phone/clock";
import { quitApp } from "../phone/runs";
import { changePhone, freshPhone, replacePhone, usePhone, type KeptPhone } from "../phone/state";
import { replaceStorage, storage } from "../phone/storage";
import { entriesOf, SAMPLE_SIZES, sampleDocuments, type SampleSize } from "../sample/sampleData";
import Choice from "./Choice";

const reload = () => window.location.reload();

const install = async (entries: Record<string, string>, changes: Partial<KeptPhone>) => {
  // The running app and its Screen Time would write over what is installed.
  await quitApp();
  await replaceStorage(entries);
  await replacePhone(changes);
  reload();
};

/** Cuts the end off each. */
const damageRules = (keys: string[]) =>
  Promise.all(keys.map(async (key) => storage.setItem(key, (await storage.getItem(key))?.slice(0, -60) ?? ""))).finally(
    reload,
  );

const DataControls = () => {
  const phone = usePhone();
  const loadSample = (size: SampleSize) =>
    install(entriesOf(sampleDocuments(size, phone.isRtl ? "ar" : "en", clock.now())), {
      place: "Cairo",
      entitlement: "active",
      screenTime: { ...freshScreenTime(), status: "approved" },
    });

  return (
    <fieldset>
      <legend>Data</legend>
      <Choice
        label="Storage"
        options={{ works: "Works", writesFail: "Writes fail", readsFail: "Reads fail" }}
        value={phone.storage}
        onChange={(fault) => changePhone({ storage: fault })}
      />
      <button onClick={() => loadSample(SAMPLE_SIZES.usual)}>Sample data</button>
      <button onClick={() => loadSample(SAMPLE_SIZES.huge)}>Huge sample</button>
      <button onClick={() => damageRules([keyOf("rules")])}>Damage the rules</button>
      <button onClick={() => damageRules([keyOf("rules"), copyKeyOf(keyOf("rules"))])}>Damage their copy too</button>
      <button onClick={reload}>Restart app</button>
      <button onClick={() => install({}, freshPhone())}>Fresh install</button>
    </fieldset>
  );
};

export default DataControls;

/*
Failing, filling, damaging and emptying the app's storage.
*/
