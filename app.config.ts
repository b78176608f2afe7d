import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { bilingual } from "./Language/bilingual";
import { common } from "./Language/strings/common";
import { widget } from "./Language/strings/widget";
import product from "./product.json";
import { NIGHT_PALETTES, PALETTES } from "./Theme";

// iOS shows these itself, in the phone's language.
const { en, ar } = bilingual(
  {
    CFBundleDisplayName: common.en.appName,
    NSLocationWhenInUseUsageDescription:
      "Mawqut uses your location to work out prayer times where you are. It never leaves your phone.",
    // expo-location links Core Motion, and App Store Connect refuses an upload that does so without this.
    NSMotionUsageDescription: "Mawqut does not read your motion or fitness activity, and never asks for it.",
    NSAlarmKitUsageDescription:
      "Mawqut sets the alarm that you chose for Fajr or suhoor, so that it rings even in Silent mode.",
  },
  {
    CFBundleDisplayName: common.ar.appName,
    NSLocationWhenInUseUsageDescription: "يستخدم موقوت موقعك لحساب مواقيت الصلاة حيث أنت، ولا يغادر موقعُك هاتفَك أبدًا.",
    NSMotionUsageDescription: "لا يقرأ موقوت بيانات حركتك أو لياقتك، ولا يطلبها أبدًا.",
    NSAlarmKitUsageDescription: "يضبط موقوت المنبّه الذي اخترته للفجر أو السحور، ليرنّ ولو كان هاتفك صامتًا.",
  },
);

const APP_GROUP = `group.${product.bundleId}`;

// What React Native and the Expo modules call, with the reasons that their own manifests give.
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1"],
  SystemBootTime: ["35F9.1"],
  DiskSpace: ["E174.1"],
};

const config: ExpoConfig = {
  name: en.CFBundleDisplayName,
  slug: "mawqut",
  scheme: "mawqut",
  version: product.version,
  platforms: ["ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: en }, ar: { ios: ar } },
  ios: {
    bundleIdentifier: product.bundleId,
    appleTeamId: product.teamId || undefined,
    deploymentTarget: "16.4",
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      "com.apple.developer.family-controls": true,
      "com.apple.developer.usernotifications.time-sensitive": true,
      "com.apple.security.application-groups": [APP_GROUP],
    },
    infoPlist: {
      NSAlarmKitUsageDescription: en.NSAlarmKitUsageDescription,
      RCTAsyncStorageExcludeFromBackup: false,
      UIStatusBarStyle: "UIStatusBarStyleLightContent",
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  // A plugin's changes are made after those of the plugins below it.
  plugins: [
    "./plugins/withoutUnusedCapabilities",
    "./plugins/withExtensions",
    [
      "./plugins/withWidgetStrings",
      { [widget.en.name]: widget.ar.name, [widget.en.description]: widget.ar.description },
    ],
    "./plugins/withBackgroundStart",
    "@bacons/apple-targets",
    "expo-background-task",
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-localization", { supportedLocales: ["en", "ar"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: en.NSMotionUsageDescription,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: PALETTES.teal.base,
        dark: { image: "./assets/splash.png", backgroundColor: NIGHT_PALETTES.teal.base },
      },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${product.bundleId}.widgets`,
        groupIdentifier: APP_GROUP,
        widgets: [
          {
            name: "PrayerWidget",
            displayName: widget.en.name,
            description: widget.en.description,
            ios: {
              supportedFamilies: [
                "systemSmall",
                "systemMedium",
                "accessoryRectangular",
                "accessoryCircular",
                "accessoryInline",
              ],
            },
          },
        ],
      },
    ],
  ],
};

export default config;

/*
What the Xcode project is generated from. Whatever differs between publishers is in product.json.
*/
