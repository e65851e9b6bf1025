const {
  AndroidConfig,
  withAndroidManifest,
  withInfoPlist,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const { adProvider } = require('./adProvider');

const CONTEXT = 'yandex_ads_context';
const DO_NOT_PARSE = 'yandex_ads_context_do_not_parse';
const META_DATA = {
  // Otherwise the library starts with the app, before the owner has answered Consent.
  'com.yandex.mobile.ads.AUTOMATIC_SDK_INITIALIZATION': 'false',
  // Otherwise it may read the text on the screen.
  [`@string/${CONTEXT}`]: `@string/${DO_NOT_PARSE}`,
};

function withMetaData(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    for (const [name, value] of Object.entries(META_DATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return manifest;
  });
}

// Yandex documents these strings, but a version without them fails the build:
// https://github.com/yandexmobile/yandex-ads-sdk-android/issues/336
function withContextStrings(config) {
  return withStringsXml(config, (strings) => {
    const items = [CONTEXT, DO_NOT_PARSE].map((name) =>
      AndroidConfig.Resources.buildResourceItem({ name, value: name, translatable: false }),
    );
    strings.modResults = AndroidConfig.Strings.setStringItem(items, strings.modResults);
    return strings;
  });
}

function withAdNetwork(config) {
  return withInfoPlist(config, (plist) => {
    plist.modResults.SKAdNetworkItems = [{ SKAdNetworkIdentifier: 'zq492l623r.skadnetwork' }];
    return plist;
  });
}

module.exports = function withAds(config) {
  if (adProvider('phone') !== 'yandex') return config;
  return withPlugins(config, [withMetaData, withContextStrings, withAdNetwork]);
};
