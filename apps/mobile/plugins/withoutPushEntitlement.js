const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications adds. The app has only local notifications,
 * and a free Apple account cannot sign that entitlement. Plugins modify the file in reverse order,
 * so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
