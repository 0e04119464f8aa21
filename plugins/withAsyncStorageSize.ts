import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Sets the maximum size of the AsyncStorage database on Android. iOS has no limit. */
const withAsyncStorageSize: ConfigPlugin<{ sizeInMb: number }> = (config, { sizeInMb }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMb),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
