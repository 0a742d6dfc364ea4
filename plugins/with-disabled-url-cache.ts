import { type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions[^{]*\{\n/;
const DISABLE_CACHE_STATEMENT = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

/** iOS may write Firestore's and Firebase Authentication's responses to a cache that outlives sign-out. */
export const withDisabledUrlCache: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(DISABLE_CACHE_STATEMENT)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_METHOD_PATTERN,
        `$&    ${DISABLE_CACHE_STATEMENT}\n`,
      );
    }
    return modConfig;
  });
