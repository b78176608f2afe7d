import { join } from "node:path";

import product from "../../product.json";
import { read, ROOT, swiftIn } from "../support/iosTools";

const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

const RESERVE = { rules: [], days: [[{ id: "a" }]], endsAt: null };

/** Calls every method of a binding, and answers what reached the native side. */
const exercise = (folder) => {
  const seen = { name: "", calls: {}, events: [] };
  const recorder = (name) =>
    name === "addListener" ? (event) => seen.events.push(event) : async (...args) => void (seen.calls[name] = args);
  jest.resetModules();
  jest.doMock("expo", () => ({
    requireNativeModule: (name) => ((seen.name = name), new Proxy({}, { get: (_, method) => recorder(method) })),
  }));
  const exported = Object.values(jest.requireActual(join(ROOT, "modules", folder)));
  exported
    .flatMap((each) => (typeof each === "function" ? each : Object.values(each)))
    .forEach((method) => method("given", "given", RESERVE));
  return seen;
};

describe.each(["alarm", "screen-time", "store-billing"])("%s", (folder) => {
  const swift = swiftIn(join(ROOT, "modules", folder, "ios"));

  test("TypeScript asks for the module by its Swift name", () => {
    expect([exercise(folder).name]).toEqual(captures(swift, /^\s*Name\("(\w+)"\)/gm));
  });

  test("TypeScript calls exactly the functions that Swift exports, with as many arguments", () => {
    const exported = [...swift.matchAll(/Function\("(\w+)"\)\s*\{\s*\(([^)]*)\)/g)].map(([, name, parameters]) => [
      name,
      parameters.split(",").filter((each) => each.trim() && !each.includes(": Promise")).length,
    ]);
    const called = Object.entries(exercise(folder).calls).map(([name, args]) => [name, args.length]);
    expect(called.length).toBeGreaterThan(0);
    expect(Object.fromEntries(called)).toEqual(Object.fromEntries(exported));
  });

  test("TypeScript listens to exactly the events that Swift declares and sends", () => {
    const heard = exercise(folder).events.sort();
    expect(heard).toEqual(captures(captures(swift, /\bEvents\((.*)\)/g).join(), /"(\w+)"/g));
    expect(heard).toEqual([...new Set(captures(swift, /sendEvent\("(\w+)"/g))]);
  });
});

describe("Screen Time", () => {
  const swift = swiftIn(join(ROOT, "modules/screen-time/ios"));
  const contract = read(ROOT, "Services/screenTime.ts");
  const fieldsOf = (type) =>
    captures(contract.match(new RegExp(`interface ${type} \\{(.*?)\\n\\}`, "s"))[1], /^ {2}(\w+)\??:/gm);

  test("each day of the reserve crosses as JSON text", () => {
    expect(exercise("screen-time").calls.scheduleOccurrences[2]).toEqual({ ...RESERVE, days: ['[{"id":"a"}]'] });
  });

  test.each(["PlannedWindow", "RuleTerms", "Reserve", "ShieldLook", "PickerText", "Lift", "ScreenTimeReport"])(
    "Swift has the fields of %s",
    (type) => {
      const [, body] = swift.match(new RegExp(`^struct ${type}\\b(.*?)\\n\\}`, "ms"));
      expect(captures(body, /^ {2}(?:let|var) (\w+): [^{\n]+$/gm)).toEqual(fieldsOf(type));
    },
  );
});

describe("billing", () => {
  const swift = swiftIn(join(ROOT, "modules/store-billing/ios"));
  const contract = read(ROOT, "Services/purchases.ts");

  test("asks about the subscription in product.json", () => {
    const id = [product.subscriptionId];
    expect(exercise("store-billing").calls).toEqual({
      getProducts: id,
      purchase: ["given"],
      restore: id,
      currentEntitlement: id,
    });
  });

  test.each(["Entitlement", "PurchaseOutcome"])("Swift has the cases of %s", (type) => {
    const [, cases] = swift.match(new RegExp(`enum ${type}: String \\{\\s*case (.*)`));
    const [, union] = contract.match(new RegExp(`type ${type} = (.*)`));
    expect(cases.split(", ").sort()).toEqual(captures(union, /"(\w+)"/g));
  });

  test("Swift describes a product by the contract's fields and units", () => {
    const [, shape] = contract.match(/interface Product \{(.*?)\n\}/s);
    expect(captures(swift, /"(\w+)": /g)).toEqual(captures(shape, /(\w+): /g));
    expect(captures(swift, /return "(\w+)"/g)).toEqual(captures(shape, /"(\w+)"/g));
  });
});
