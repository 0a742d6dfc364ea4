import {
  type ConfigPlugin,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';
import { z } from 'zod';

const CARPLAY_ENTITLEMENT = 'com.apple.developer.carplay-voice-based-conversation';

const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlay',
  UISceneDelegateClassName: 'CarPlaySceneDelegate',
};

const sceneManifestSchema = z
  .object({ UISceneConfigurations: z.record(z.string(), z.json()) })
  .catchall(z.json());

// CarPlay works without UIApplicationSupportsMultipleScenes, which would let an iPad start React Native twice.
const withCarPlayScene: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const manifest = sceneManifestSchema.parse(modConfig.modResults.UIApplicationSceneManifest);
    manifest.UISceneConfigurations.CPTemplateApplicationSceneSessionRoleApplication = [
      CARPLAY_SCENE,
    ];
    modConfig.modResults.UIApplicationSceneManifest = manifest;
    return modConfig;
  });

const withCarPlayEntitlement: ConfigPlugin<boolean> = (config, isCarPlayEnabled) =>
  withEntitlementsPlist(config, (modConfig) => {
    if (isCarPlayEnabled) modConfig.modResults[CARPLAY_ENTITLEMENT] = true;
    else delete modConfig.modResults[CARPLAY_ENTITLEMENT];
    return modConfig;
  });

/** expo-build-properties rejects any manifest but its own, such as that of an earlier CarPlay build. */
const withoutSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIApplicationSceneManifest;
    return modConfig;
  });

/** Adopts UIKit's scene life cycle, which CarPlay and Xcode 27 require. */
export const withScenes: ConfigPlugin<{ isCarPlayEnabled: boolean }> = (
  config,
  { isCarPlayEnabled },
) =>
  // The mods of one file run in reverse order of this list.
  withPlugins(config, [
    ...(isCarPlayEnabled ? [withCarPlayScene] : []),
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    withoutSceneManifest,
    [withCarPlayEntitlement, isCarPlayEnabled],
  ]);
