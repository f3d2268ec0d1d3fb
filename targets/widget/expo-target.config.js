const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = config => ({
  type: 'widget',
  name: 'AuroraWidgets',
  displayName: config.name,
  deploymentTarget: '17.0',
  // Without an `entitlements` key, the extension gets no App Group.
  entitlements: {[APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY]},
});
