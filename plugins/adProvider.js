const PROVIDERS = ['yandex', 'stand-in', 'none'];

/** The ad provider of this build, from `VAULT_ADS`. Yandex has no library for browsers. */
exports.adProvider = function adProvider(platform) {
  const chosen = process.env.VAULT_ADS || 'yandex';
  if (!PROVIDERS.includes(chosen)) {
    throw new Error(`VAULT_ADS is "${chosen}". Choose from: ${PROVIDERS.join(', ')}.`);
  }
  return platform === 'web' && chosen === 'yandex' ? 'none' : chosen;
};
