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

const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

module.exports = (config) => withoutPush(withoutBackgroundFetch(withoutLiveActivities(config)));

/*
expo-notifications always adds push, expo-task-manager background fetch, and expo-widgets Live Activities. Our reminders
are local, our background refresh is a processing task, and we start no activity.
*/
