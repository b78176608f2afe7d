const { writeFileSync } = require("node:fs");
const { join } = require("node:path");

const { withXcodeProjectBeta } = require("@bacons/apple-targets/build/with-bacons-xcode");

/** expo-widgets gives this name to its target, its group and its folder. */
const WIDGET_TARGET = "ExpoWidgetsTarget";
const CATALOG = "Localizable.xcstrings";

const catalogOf = (arabicByEnglish) => {
  const unit = (value) => ({ stringUnit: { state: "translated", value } });
  const strings = Object.entries(arabicByEnglish).map(([en, ar]) => [
    en,
    { localizations: { en: unit(en), ar: unit(ar) } },
  ]);
  return JSON.stringify({ version: "1.0", sourceLanguage: "en", strings: Object.fromEntries(strings) }, null, 2);
};

module.exports = (config, arabicByEnglish) =>
  withXcodeProjectBeta(config, (mod) => {
    writeFileSync(join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, CATALOG), catalogOf(arabicByEnglish));
    const { mainGroup, targets } = mod.modResults.rootObject.props;
    const [group, target] = [mainGroup.getChildGroups(), targets].map((all) =>
      all.find(({ props }) => props.name === WIDGET_TARGET),
    );
    const fileRef =
      group.props.children.find(({ props }) => props.path === CATALOG) ??
      group.createFile({ path: CATALOG, lastKnownFileType: "text.json.xcstrings" });
    target.getResourcesBuildPhase().ensureFile({ fileRef });
    return mod;
  });

module.exports.WIDGET_TARGET = WIDGET_TARGET;

/*
expo-widgets takes the widget's name and description in one language. This adds the other, for iOS's widget gallery.
*/
