const APP_GROUPS = "com.apple.security.application-groups";

/** `suffix` must be one component: an extension finds the App Group by dropping it from its own bundle id. */
module.exports =
  ({ type, name, suffix, frameworks = [] }) =>
  (app) => ({
    type,
    name,
    displayName: app.name,
    bundleIdentifier: `.${suffix}`,
    deploymentTarget: "16.4",
    frameworks: ["FamilyControls", ...frameworks],
    entitlements: {
      "com.apple.developer.family-controls": true,
      [APP_GROUPS]: app.ios.entitlements[APP_GROUPS],
    },
  });

/*
What the configs of the three extensions share.
*/
