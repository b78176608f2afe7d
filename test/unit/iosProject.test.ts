import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from "node:fs";
import { basename, dirname, join } from "node:path";

import { XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";

import product from "../../product.json";
import { BUILD_TIMEOUT, filesIn, read, ROOT, run, scratchFolder, swiftIn } from "../support/iosTools";

// The project is generated for another publisher, so that a value which bypasses product.json shows.
const PUBLISHER = { ...product, version: "2.3.4", bundleId: "org.example.worship", teamId: "ABCDE12345" };
const INPUTS = ["package.json", "app.config.ts", "Theme.ts", "Language", "assets", "modules", "plugins", "targets"];
const EXTENSIONS = {
  "com.apple.deviceactivity.monitor-extension": "DeviceActivityMonitorExtension",
  "com.apple.ManagedSettingsUI.shield-configuration-service": "ShieldConfigurationExtension",
  "com.apple.ManagedSettings.shield-action-service": "ShieldActionExtension",
};
const WIDGET_POINT = "com.apple.widgetkit-extension";
const SCREEN_TIME = {
  "com.apple.developer.family-controls": true,
  "com.apple.security.application-groups": ["group.org.example.worship"],
};
const TIME_SENSITIVE = { "com.apple.developer.usernotifications.time-sensitive": true };

const copy = scratchFolder();
const ios = join(copy, "ios");
let app;
let extensions;
let widgets;

const plistAt = (path) => plist.parse(read(ios, path));
const settingsOf = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings);
const infoOf = (target) => plistAt(settingsOf(target)[0].INFOPLIST_FILE);
const pointOf = (target) => infoOf(target).NSExtension.NSExtensionPointIdentifier;

beforeAll(async () => {
  const filter = (path) => !path.endsWith("/.build");
  for (const input of INPUTS) cpSync(join(ROOT, input), join(copy, input), { recursive: true, filter });
  writeFileSync(join(copy, "product.json"), JSON.stringify(PUBLISHER));
  symlinkSync(join(ROOT, "node_modules"), join(copy, "node_modules"));
  await run(".bin/expo", ["prebuild", "--platform=ios", "--no-install"], copy);
  [app, ...extensions] = XcodeProject.open(join(ios, "Mawqut.xcodeproj/project.pbxproj")).rootObject.props.targets;
  widgets = extensions.find((each) => pointOf(each) === WIDGET_POINT);
}, BUILD_TIMEOUT);

test("the app builds and embeds the four extensions", () => {
  expect(extensions.map(pointOf).sort()).toEqual([...Object.keys(EXTENSIONS), WIDGET_POINT].sort());
  const names = extensions.map(({ props }) => props.name).sort();
  const embedding = app.props.buildPhases.find(({ props }) => props.name === "Embed Foundation Extensions");
  expect(embedding.props.files.map(({ props }) => props.fileRef.props.path).sort()).toEqual(
    names.map((name) => `${name}.appex`),
  );
  expect(app.props.dependencies.map(({ props }) => props.target.props.name).sort()).toEqual(names);
});

test("every target is for iPhone from iOS 16.4, with the publisher's team and version", () => {
  const configurations = [app, ...extensions].flatMap(settingsOf);
  expect(configurations).toHaveLength(10);
  for (const settings of configurations) {
    expect(settings).toMatchObject({ DEVELOPMENT_TEAM: "ABCDE12345", MARKETING_VERSION: "2.3.4" });
    expect(String(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe("16.4");
    expect(String(settings.TARGETED_DEVICE_FAMILY)).toBe("1");
  }
  expect(new Set(configurations.map((settings) => settings.PRODUCT_BUNDLE_IDENTIFIER)).size).toBe(5);
  expect(JSON.parse(read(ios, "Podfile.properties.json"))["ios.deploymentTarget"]).toBe("16.4");
});

describe.each(Object.entries(EXTENSIONS))("%s", (point, principal) => {
  const target = () => extensions.find((each) => pointOf(each) === point);

  test("declares the principal class that its plist names", () => {
    expect(infoOf(target()).NSExtension.NSExtensionPrincipalClass).toBe(`$(PRODUCT_MODULE_NAME).${principal}`);
    expect(swiftIn(dirname(join(ios, settingsOf(target())[0].INFOPLIST_FILE)))).toContain(`class ${principal}:`);
  });

  test("compiles each shared source once, from the module's own copy", () => {
    const shared = ["Core", "Shared"].flatMap((name) => filesIn(join(copy, "modules/screen-time/ios", name), ".swift"));
    const compiled = target()
      .getSourcesBuildPhase()
      .props.files.map(({ props }) => props.fileRef.getRealPath());
    expect(shared.length).toBeGreaterThan(0);
    expect(compiled.sort()).toEqual(shared.sort());
  });

  test("sits under the app's bundle id, with Screen Time and the App Group", () => {
    for (const settings of settingsOf(target())) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(/^org\.example\.worship\.[^.]+$/);
      expect(plistAt(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        ...SCREEN_TIME,
        ...(principal === "ShieldActionExtension" && TIME_SENSITIVE),
      });
    }
  });
});

describe("the widgets", () => {
  const pathsIn = (phase) => phase.props.files.map(({ props }) => props.fileRef.getRealPath());

  test("share the App Group, and nothing of Screen Time", () => {
    for (const settings of settingsOf(widgets)) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe("org.example.worship.widgets");
      expect(plistAt(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        "com.apple.security.application-groups": ["group.org.example.worship"],
      });
    }
    for (const target of [app, widgets])
      expect(infoOf(target).ExpoWidgetsAppGroupIdentifier).toBe("group.org.example.worship");
    expect(pathsIn(widgets.getSourcesBuildPhase()).map((path) => basename(path))).toEqual([
      "index.swift",
      "PrayerWidget.swift",
    ]);
    expect(read(ios, "Podfile")).toContain(`target "${widgets.props.name}"`);
    expect(infoOf(app)).not.toHaveProperty("NSSupportsLiveActivities");
  });

  test("come in five sizes, under the name that the app writes its timeline to", () => {
    const swift = read(pathsIn(widgets.getSourcesBuildPhase())[1]);
    expect(swift).toContain(
      "[.systemSmall, .systemMedium, .accessoryRectangular, .accessoryCircular, .accessoryInline]",
    );
    const [, name] = swift.match(/let name: String = (".+")/);
    expect(read(ROOT, "Services/Phone/widgets.ts")).toContain(`createWidget(${name},`);
  });

  test("have their name and description in both languages", () => {
    const swift = read(pathsIn(widgets.getSourcesBuildPhase())[1]);
    const { strings } = JSON.parse(read(pathsIn(widgets.getResourcesBuildPhase())[0]));
    const shown = [...swift.matchAll(/\.(?:configurationDisplayName|description)\("(.+)"\)/g)].map(([, key]) =>
      ["en", "ar"].map((language) => strings[key].localizations[language].stringUnit.value),
    );
    expect(shown).toEqual([
      ["Prayer times", "مواقيت الصلاة"],
      [expect.stringContaining("prayer"), expect.stringContaining("الصلاة")],
    ]);
  });
});

describe("the app", () => {
  test("has Screen Time, the App Group and time-sensitive notifications, and no push", () => {
    for (const settings of settingsOf(app)) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe("org.example.worship");
      expect(plistAt(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({ ...SCREEN_TIME, ...TIME_SENSITIVE });
    }
  });

  test("has only the alarm, location and motion strings, once a release drops the development client's prompt", () => {
    const prompts = Object.keys(infoOf(app)).filter((key) => key.endsWith("UsageDescription"));
    expect(prompts.sort()).toEqual([
      "NSAlarmKitUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
    const scripts = app.props.buildPhases.map(({ props }) => props.shellScript).join();
    expect(scripts).toContain("Delete :NSLocalNetworkUsageDescription");
  });

  test("runs in the background only for its refresh task", () => {
    expect(infoOf(app)).toMatchObject({
      UIBackgroundModes: ["processing"],
      BGTaskSchedulerPermittedIdentifiers: ["com.expo.modules.backgroundtask.processing"],
    });
  });

  test("gets its window from a scene, as Xcode 27 requires, and starts JavaScript without one in a release", () => {
    const { UISceneConfigurations } = infoOf(app).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
    const delegate = read(ios, "Mawqut/AppDelegate.swift");
    expect(delegate).not.toContain("UIWindow(");
    expect(delegate).toMatch(/let factory = [^#]+#if !DEBUG[^#]+initializeReactHost\([^#]+#endif/);
    expect(read(ROOT, "node_modules/react-native/Libraries/AppDelegate/RCTRootViewFactory.h")).toMatch(
      /initializeReactHostWithLaunchOptions:.+\s+bundleConfiguration:.+\s+devMenuConfiguration:.+;/,
    );
  });

  test("is portrait, follows the phone's appearance, answers mawqut:// and is backed up", () => {
    const info = infoOf(app);
    expect(info).toMatchObject({
      CFBundleShortVersionString: "2.3.4",
      UISupportedInterfaceOrientations: ["UIInterfaceOrientationPortrait", "UIInterfaceOrientationPortraitUpsideDown"],
      UIUserInterfaceStyle: "Automatic",
      RCTAsyncStorageExcludeFromBackup: false,
    });
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(["mawqut", "org.example.worship"]);
  });

  test("has its name and prompts in both languages, and leaves the direction to the user", () => {
    const info = infoOf(app);
    const stringsIn = (language) => {
      const text = read(ios, `Mawqut/Supporting/${language}.lproj/InfoPlist.strings`);
      return Object.fromEntries([...text.matchAll(/(\w+) = "(.*)";/g)].map((match) => match.slice(1)));
    };
    expect(info.CFBundleLocalizations).toEqual(["en", "ar"]);
    expect(info).toMatchObject(stringsIn("en"));
    expect(stringsIn("en")).toEqual({
      CFBundleDisplayName: "Mawqut",
      NSAlarmKitUsageDescription: expect.stringContaining("Fajr or suhoor"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("prayer times"),
      NSMotionUsageDescription: expect.stringContaining("does not read"),
    });
    expect(stringsIn("ar")).toEqual({
      CFBundleDisplayName: "موقوت",
      NSAlarmKitUsageDescription: expect.stringContaining("للفجر أو السحور"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("مواقيت الصلاة"),
      NSMotionUsageDescription: expect.stringContaining("لا يقرأ"),
    });
    expect(Object.keys(info).filter((key) => key.endsWith("RTL"))).toEqual([]);
  });

  test("ships a privacy manifest that collects nothing and covers what its libraries call", () => {
    const manifest = plistAt("Mawqut/PrivacyInfo.xcprivacy");
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    const resources = app.getResourcesBuildPhase().props.files.map(({ props }) => props.fileRef.props.path);
    expect(resources).toContain("Mawqut/PrivacyInfo.xcprivacy");

    const called = ["expo-file-system", ...Object.keys(require("../../package.json").dependencies)]
      .flatMap((name) => filesIn(join(ROOT, "node_modules", name), ".xcprivacy"))
      .flatMap((file) => read(file).match(/NSPrivacyAccessedAPICategory\w+/g) ?? []);
    const declared = manifest.NSPrivacyAccessedAPITypes.map((each) => each.NSPrivacyAccessedAPIType);
    expect(new Set(declared)).toEqual(new Set(called));
  });

  test("has a 1024-pixel icon with no alpha, and a splash image", () => {
    const [icon] = filesIn(join(ios, "Mawqut/Images.xcassets/AppIcon.appiconset"), ".png");
    const png = readFileSync(icon);
    const RGB = 2;
    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, RGB]);
    expect(existsSync(join(ios, "Mawqut/Images.xcassets/SplashScreenLogo.imageset/image@3x.png"))).toBe(true);
  });
});

test("our modules are autolinked, each by a class that its Swift declares", async () => {
  const { modules } = JSON.parse(await run(".bin/expo-modules-autolinking", ["resolve", "--platform=apple", "--json"]));
  const ours = modules.filter(({ pods }) => pods[0].podspecDir.startsWith(join(ROOT, "modules")));
  expect(ours.map(({ packageName }) => packageName).sort()).toEqual(["alarm", "screen-time", "store-billing"]);
  for (const { pods, modules: classes } of ours) {
    expect(swiftIn(pods[0].podspecDir)).toContain(`public final class ${classes[0].class}: Module`);
  }
});
