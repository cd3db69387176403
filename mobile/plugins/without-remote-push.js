const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always claims Apple's push entitlement, which local notifications do not need. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
