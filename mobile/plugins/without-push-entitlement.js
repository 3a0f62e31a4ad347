const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always adds the push entitlement, but the app's notifications are local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
