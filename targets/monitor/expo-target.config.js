module.exports = require("../screenTimeTarget")({
  type: "device-activity-monitor",
  name: "MawqutMonitor",
  suffix: "monitor",
});
