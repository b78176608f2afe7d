const APP_GROUPS = "com.apple.security.application-groups";
/** What modules/screen-time/ios/Shared imports. */
const SHARED_FRAMEWORKS = ["DeviceActivity", "FamilyControls", "ManagedSettings", "UserNotifications"];

/** `suffix` must be one component: an extension finds the App Group by dropping it from its own bundle id. */
module.exports =
  ({ type, name, suffix, entitlements }) =>
  (app) => ({
    type,
    name,
    displayName: app.name,
    bundleIdentifier: `.${suffix}`,
    deploymentTarget: "16.4",
    frameworks: SHARED_FRAMEWORKS,
    entitlements: {
      "com.apple.developer.family-controls": true,
      [APP_GROUPS]: app.ios.entitlements[APP_GROUPS],
      ...entitlements,
    },
  });

/*
What the configs of the three extensions share.
*/
