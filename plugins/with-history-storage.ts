import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

/** An upper limit, not a reservation. Android's default of 6 MB holds about 200 conversations. */
const ANDROID_DATABASE_SIZE_MB = 512;

/** Backups need no plugin: app.config.ts turns them off on Android, and iOS excludes AsyncStorage. */
export const withHistoryStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
