const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB, less than a large city's catalogue and promotions take. */
module.exports = (config) =>
  withGradleProperties(config, (properties) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      '32',
    );
    return properties;
  });
