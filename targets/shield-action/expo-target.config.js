module.exports = require("../screenTimeTarget")({
  type: "shield-action",
  name: "MawqutShieldAction",
  suffix: "shield-action",
  entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
});
