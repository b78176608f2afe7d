const { getDefaultConfig } = require("expo/metro-config");

/** The same bundling for each Expo root: the app, the preview and the timings' blank screen. */
module.exports = (root) => {
  const config = getDefaultConfig(root);
  config.watchFolders = [__dirname];
  // A module is evaluated when first used, so screens that are not opened cost nothing at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // Escaping the Quran's letters would triple its size.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
};
