module.exports = require("../screenTimeTarget")({
  type: "shield-config",
  name: "MawqutShieldConfig",
  suffix: "shield-config",
});
