const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for remote push, which local reminders don't need. */
module.exports = function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
