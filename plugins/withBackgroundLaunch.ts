import {type ConfigPlugin, withAppDelegate} from 'expo/config-plugins';

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const HEADLESS_START = `#if !DEBUG
    // A background launch connects no scene, so nothing else would start JavaScript for the background task.
    // The delay lets a normal launch start React Native through its scene, which carries the launch URL.
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) { [weak self] in
      guard let self, self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
#endif
`;

function insertHeadlessStart(appDelegate: string): string {
  if (appDelegate.includes(HEADLESS_START)) {
    return appDelegate;
  }
  if (!appDelegate.includes(ANCHOR)) {
    throw new Error(`withBackgroundLaunch: AppDelegate.swift does not contain "${ANCHOR.trim()}"`);
  }
  return appDelegate.replace(ANCHOR, HEADLESS_START + ANCHOR);
}

/** Starts React Native when iOS launches the terminated app for a background task. */
const withBackgroundLaunch: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = insertHeadlessStart(modConfig.modResults.contents);
    return modConfig;
  });

export default withBackgroundLaunch;
