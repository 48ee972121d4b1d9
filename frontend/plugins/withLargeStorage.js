const { withGradleProperties } = require('expo/config-plugins');

const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** Android caps AsyncStorage at 6 MB, which the offline copy of a large workspace would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE];
    return gradle;
  });
