const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the iOS push entitlement, which a local reminder does not need.
 * Plugins run last to first, so this one is listed before it.
 */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
