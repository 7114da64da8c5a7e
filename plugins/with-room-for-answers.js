const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A ceiling, not a reservation. The default is 6 MB, and 100,000 answers take about 20. */
const DATABASE_MB = 200;

module.exports = function withRoomForAnswers(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_MB),
    );
    return mod;
  });
};
