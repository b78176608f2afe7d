const { readdirSync } = require("node:fs");
const { join } = require("node:path");

// apple-targets adds the extensions in a step of its own, after Expo has written the project, so this joins that step.
const { withXcodeProjectBeta } = require("@bacons/apple-targets/build/with-bacons-xcode");

const { WIDGET_TARGET } = require("./withWidgetStrings");

const GROUP = "Screen Time sources";
/** From the generated ios/ folder. */
const MODULE = "../modules/screen-time/ios";
const IPHONE_ONLY = "1";

const sharedSwiftIn = (module) =>
  ["Core", "Shared"].flatMap((folder) =>
    readdirSync(join(module, folder), { recursive: true })
      .filter((name) => name.endsWith(".swift"))
      .map((name) => join(folder, name)),
  );

module.exports = (config) =>
  withXcodeProjectBeta(config, (mod) => {
    const { mainGroup, targets } = mod.modResults.rootObject.props;
    const group =
      mainGroup.getChildGroups().find(({ props }) => props.name === GROUP) ??
      mainGroup.createGroup({ name: GROUP, path: MODULE, sourceTree: "<group>" });
    const files = sharedSwiftIn(join(mod.modRequest.platformProjectRoot, MODULE)).map(
      (path) => group.props.children.find(({ props }) => props.path === path) ?? group.createFile({ path }),
    );

    for (const extension of targets.filter(({ props }) => props.productType.endsWith("app-extension"))) {
      extension.setBuildSetting("TARGETED_DEVICE_FAMILY", IPHONE_ONLY);
      if (extension.props.name === WIDGET_TARGET) continue;
      for (const fileRef of files) extension.getSourcesBuildPhase().ensureFile({ fileRef });
    }
    return mod;
  });

/*
Screen Time's extensions link no pods, so each compiles the module's shared Swift, from the one copy. They and the
widgets also lose the iPad support that they are generated with.
*/
