module.exports = require("../screenTimeTarget")({
  type: "shield-action",
  name: "MawqutShieldAction",
  suffix: "shield-action",
  frameworks: ["UserNotifications"],
});
