const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// By then a scene has started React Native in an ordinary launch, and the call does nothing. In a debug build the
// development client must start it. RCTDevMenuConfiguration.default() is nil in a release build, and would trap.
const START = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration())
    }
#endif`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: START,
      tag: "background-start",
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: "//",
    }).contents;
    return mod;
  });

/*
Expo starts React Native when a scene connects, and none does when iOS launches the app for background refresh. This
runs the JavaScript without a window; a scene that connects later joins it.
*/
