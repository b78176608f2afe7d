const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

const withoutBackgroundFetch = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return mod;
  });

module.exports = (config) => withoutPush(withoutBackgroundFetch(config));

/*
expo-notifications always adds push, and expo-task-manager background fetch. Our reminders are local, and our
background refresh is a processing task.
*/
