const { withInfoPlist } = require('expo/config-plugins');

const englishTexts = require('../locales/en.json');

/**
 * Copies the English texts into Info.plist. iOS requires each usage description there, even when
 * every language overrides it.
 */
module.exports = function withDefaultPermissionTexts(config) {
  return withInfoPlist(config, (plistConfig) => {
    Object.assign(plistConfig.modResults, englishTexts.ios);
    return plistConfig;
  });
};
