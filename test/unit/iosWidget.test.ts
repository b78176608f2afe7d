import { join, relative } from "node:path";
import { createContext, runInContext } from "node:vm";

import { sampleRule } from "../../dev/sample/sampleData";
import { BUILD_TIMEOUT, read, ROOT, run, scratchFolder, swiftIn } from "../support/iosTools";
import { testPhone } from "../support/testPhone";

const FAMILIES = ["systemSmall", "systemMedium", "accessoryRectangular", "accessoryCircular", "accessoryInline"];
const IOS_17 = { widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 } };

const out = scratchFolder();
let draw;
let times;
let ended;

const nodesOf = (node) => (node?.type ? [node, ...[node.props.children].flat().flatMap(nodesOf)] : []);
const wordsOf = (nodes) => nodes.flatMap(({ props }) => props.text ?? []);
const modifiersOf = (nodes) => nodes.flatMap(({ props }) => props.modifiers ?? []);

// The runtime as Xcode builds it, and the layout as a release bundle holds it.
beforeAll(async () => {
  const [runtime, layout] = ["runtime.js", "layout.js"].map((name) => join(out, name));
  const script = join(ROOT, "node_modules/expo-widgets/scripts/build-bundle.mjs");
  await run(relative(join(ROOT, "node_modules"), process.execPath), [script, ROOT, "--bundle-output", runtime]);
  const entry = `--entry-file=${join(ROOT, "Widgets/PrayerWidget.tsx")}`;
  await run(".bin/expo", [
    "export:embed",
    "--platform=ios",
    "--dev=false",
    "--skip-server",
    entry,
    `--bundle-output=${layout}`,
  ]);
  const source = runInContext(`${read(layout)}\n__r(0).PrayerWidget`, createContext());
  const context = createContext();
  runInContext(`${read(runtime)}\n__expoWidgetLayout = (${source})`, context);
  draw = (props, widgetFamily, system = IOS_17) =>
    nodesOf(context.__expoWidgetRender(props, { widgetFamily, ...system }));

  jest.useFakeTimers();
  const phone = testPhone({
    at: "2027-01-07T12:30",
    rules: [sampleRule("q", { type: "quran", durationMinutes: null, pageTarget: 4 })],
  });
  await phone.launch();
  [times, ended] = [0, -1].map((index) => ({ face: phone.widgets.at(index).face }));
}, BUILD_TIMEOUT);

test("every size draws, on iOS 16 too, with only the views and modifiers that the widget's Swift knows", () => {
  const views = read(ROOT, "node_modules/expo-widgets/ios/Widgets/DynamicView.swift");
  const swift = ["expo-widgets", "@expo/ui"].map((name) => swiftIn(join(ROOT, "node_modules", name, "ios"))).join();
  const drawn = FAMILIES.flatMap((family) =>
    [times, ended, {}].flatMap((props) => [IOS_17, {}].map((system) => draw(props, family, system))),
  );
  for (const [root] of drawn) expect(modifiersOf([root]).map(({ $type }) => $type)).toContain("containerBackground");
  expect(drawn.flat().filter(({ type }) => !views.includes(`case "${type}":`))).toEqual([]);
  const used = [...new Set(modifiersOf(drawn.flat()).map(({ $type }) => $type))];
  expect(used.filter((name) => !swift.includes(`register("${name}")`))).toEqual([]);
});

test("the medium widget has the day, a timer to the prayer's end, and its two links", () => {
  const nodes = draw(times, "systemMedium");
  expect(wordsOf(nodes).join(" ")).toBe(
    "Dhuhr ends in Fajr 05:20 Dhuhr 12:01 Asr 14:52 Maghrib 17:11 Isha 18:33 29 Rajab Asr 14:52 Read pages 1–4",
  );
  expect(nodes.flatMap(({ props }) => props.timerInterval ?? [])).toEqual([
    { lower: Date.UTC(2027, 0, 7, 10, 30), upper: Date.UTC(2027, 0, 7, 12, 52) },
  ]);
  expect(nodes.flatMap(({ props }) => props.destination ?? [])).toEqual(["mawqut://reader"]);
  expect(modifiersOf(nodes).flatMap(({ url }) => url ?? [])).toEqual(["mawqut://block"]);
});

test("the day runs the other way when the app's language does", () => {
  const words = wordsOf(draw({ ...times, isReversed: true }, "systemMedium"));
  expect(words.indexOf("Isha")).toBeLessThan(words.indexOf("Fajr"));
});

test.each(FAMILIES)("%s shows no time once its data has ended", (family) => {
  expect(wordsOf(draw(ended, family))).toEqual([expect.stringMatching(/^Open Mawqut\D*$/)]);
});
