import { bytecodeSize, exportBundle } from "../support/iosBundle";
import { BUILD_TIMEOUT, read, scratchFolder } from "../support/iosTools";

const out = scratchFolder();
let bundle;
let sources;

const matching = (pattern) => [...new Set(sources.flatMap((source) => source.match(pattern)?.[1] ?? []))].sort();

beforeAll(async () => {
  bundle = await exportBundle(out);
  ({ sources } = JSON.parse(read(`${bundle}.map`)));
}, BUILD_TIMEOUT);

// React Native ships no Hermes compiler for Arm Linux.
const withHermes = process.platform === "linux" && process.arch.startsWith("arm") ? test.skip : test;

withHermes(
  "compiles to at most 14 MB of Hermes bytecode",
  async () => {
    expect(await bytecodeSize(bundle, out)).toBeLessThanOrEqual(14_000_000);
  },
  BUILD_TIMEOUT,
);

test("holds the real services", () => {
  expect(sources).toEqual(
    expect.arrayContaining([
      "/index.ts",
      "/product.json",
      "/Services/Phone/services.ts",
      "/modules/screen-time/index.ts",
      "/modules/store-billing/index.ts",
    ]),
  );
});

test("holds nothing from dev/, test/ or bench/, and no development dependency", () => {
  expect(matching(/^\/((?:dev|test|bench)\/.*)/)).toEqual([]);
  const packages = matching(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/);
  expect(packages).toContain("react-native");
  expect(packages.filter((name) => name in require("../../package.json").devDependencies)).toEqual([]);
});

test("holds one icon set and our four typefaces", () => {
  expect(matching(/glyphmaps\/(\w+)/)).toEqual(["MaterialCommunityIcons"]);
  const fonts = Object.values(JSON.parse(read(out, "assetmap.json"))).filter(({ type }) => /[ot]tf/.test(type));
  expect(fonts.map(({ name }) => name).sort()).toEqual([
    "AmiriQuran_400Regular",
    "Amiri_700Bold",
    "IBMPlexSansArabic_400Regular",
    "IBMPlexSansArabic_600SemiBold",
    "MaterialCommunityIcons",
  ]);
});

test("holds two date-fns locales", () => {
  expect(matching(/date-fns\/locale\/([a-z][\w-]*)/)).toEqual(["ar", "en-US"]);
});
