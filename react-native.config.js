const { adProvider } = require('./plugins/adProvider');

const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: adProvider('phone') === 'yandex' ? {} : { 'yandex-mobile-ads': unlinked },
};
