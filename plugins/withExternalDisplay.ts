import {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
  type InfoPlist,
} from 'expo/config-plugins';

const EXTERNAL_SCENE_CONFIGURATION = {
  UISceneConfigurationName: 'External Display',
  // The @objc name in modules/external-display/ios/ExternalDisplaySceneDelegate.swift.
  UISceneDelegateClassName: 'ExternalDisplaySceneDelegate',
};

/** Connecting a display can change these, and Android recreates an activity that omits one. */
const DISPLAY_CONFIG_CHANGES = ['density', 'touchscreen', 'navigation', 'colorMode'];

const withExternalSceneRole: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const manifest = modConfig.modResults.UIApplicationSceneManifest as InfoPlist;
    modConfig.modResults.UIApplicationSceneManifest = {
      ...manifest,
      UISceneConfigurations: {
        ...(manifest.UISceneConfigurations as InfoPlist),
        UIWindowSceneSessionRoleExternalDisplayNonInteractive: [EXTERNAL_SCENE_CONFIGURATION],
      },
    };
    return modConfig;
  });

/** expo-build-properties throws on the manifest that an earlier prebuild extended. */
const withoutSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIApplicationSceneManifest;
    return modConfig;
  });

const withDisplayConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const existingChanges = activity.$['android:configChanges']?.split('|') ?? [];
    const changes = new Set([...existingChanges, ...DISPLAY_CONFIG_CHANGES]);
    activity.$['android:configChanges'] = [...changes].join('|');
    return modConfig;
  });

/** Configures both native projects for modules/external-display. */
const withExternalDisplay: ConfigPlugin = (config) =>
  withPlugins(config, [
    // Mods of one file execute in reverse order: remove the manifest, write it, then extend it.
    withExternalSceneRole,
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    withoutSceneManifest,
    withDisplayConfigChanges,
  ]);

export default withExternalDisplay;
