import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { afterEach, expect, test, vi } from 'vitest';

const metro = createRequire(import.meta.url)('../../../metro.config.js');

function providerModule(ads: string, platform: string, dev = false) {
  vi.stubEnv('VAULT_ADS', ads);
  const context = {
    dev,
    originModulePath: resolve('src/device/ads/index.ts'),
    resolveRequest: (_context, name) => name,
  };
  return metro.resolver.resolveRequest(context, './provider', platform);
}

afterEach(() => vi.unstubAllEnvs());

test('by default a phone has Yandex, and a browser has no ads', () => {
  expect(providerModule('', 'ios')).toBe('./provider');
  expect(providerModule('', 'web')).toBe('./none');
  expect(providerModule('none', 'android')).toBe('./none');
});

test.each(['ios', 'android'])('the stand-in cannot enter a release for %s', (platform) => {
  expect(providerModule('stand-in', platform, true)).toMatch(/dev\/adStandIn$/);
  expect(() => providerModule('stand-in', platform)).toThrow('may not enter a release');
});

test('a mistyped provider stops the build', () => {
  expect(() => providerModule('None', 'ios')).toThrow('Choose from: yandex, stand-in, none');
});
