import { expect, test, vi } from 'vitest';
import { updateSettings } from '@/vault/settings';
import { startApp } from '../../support/testVault';
import { lockDevice, PIN, statusOf } from './lockedVault';

const HOUR = 3600;

/** A device that is past first launch. */
async function deviceWithAds(adConsent = 'granted') {
  const ads = { load: vi.fn(async () => ({ ok: true })), show: vi.fn(async () => {}) };
  const device = lockDevice({ ads });
  const vault = await startApp(device);
  await updateSettings(vault, { adConsent, lockOffered: true });
  await reachHome(vault);
  return { ads, device, vault };
}

async function reachHome(vault) {
  vault.openAd.reachHome();
  await new Promise(setImmediate);
  await vault.store.query('SELECT 1');
  await new Promise(setImmediate);
}

test('the provider is not touched on first launch', async () => {
  expect((await deviceWithAds()).ads.load).not.toHaveBeenCalled();
});

test.each(['granted', 'denied'])('the provider is told that consent is %s', async (consent) => {
  const { ads, device } = await deviceWithAds(consent);
  await startApp(device);
  expect(ads.load.mock.calls).toEqual([[consent]]);
});

test('there is one ad to a cold start, and one in 4 hours, however the clock is set', async () => {
  const { ads, device } = await deviceWithAds();
  const shownAfter = async (seconds) => {
    device.moveClock(seconds);
    await reachHome(await startApp(device));
    return ads.show.mock.calls.length;
  };
  expect(await shownAfter(0)).toBe(1);
  expect(await shownAfter(-24 * HOUR)).toBe(1);
  expect(await shownAfter(28 * HOUR - 1)).toBe(1);
  expect(await shownAfter(1)).toBe(2);

  device.pass(5 * HOUR);
  const vault = await startApp(device);
  await reachHome(vault);
  device.pass(5 * HOUR);
  await reachHome(vault);
  expect(ads.show).toHaveBeenCalledTimes(3);
});

test('an ad waits for Home, and never comes once a task has begun', async () => {
  const { ads, device } = await deviceWithAds();
  const vault = await startApp(device);
  expect(ads.load).toHaveBeenCalled();
  vault.openAd.forgo();
  await reachHome(vault);
  expect(ads.show).not.toHaveBeenCalled();
});

test('an ad that arrives after the vault has locked is not shown over Unlock', async () => {
  const { ads, device, vault: first } = await deviceWithAds();
  await first.lock.set('pin', PIN);
  let arrive;
  ads.load.mockReturnValue(new Promise((resolve) => (arrive = resolve)));
  const vault = await startApp(device);
  await vault.unlock(PIN);
  await reachHome(vault);
  vault.lockNow();
  arrive({ ok: true });
  await reachHome(vault);
  expect(ads.show).not.toHaveBeenCalled();
});

test.each([
  ['is refused', async () => ({ ok: false, code: 'no-fill' })],
  ['throws', () => Promise.reject(new Error('No native module'))],
  ['never ends', () => new Promise(() => {})],
  ['takes over 3 s', async (device) => (device.pass(3.1), { ok: true })],
])('when loading %s, the vault opens with no ad and no retry', async (_, load) => {
  const { ads, device } = await deviceWithAds();
  ads.load.mockImplementation(() => load(device));
  const vault = await startApp(device);
  await reachHome(vault);
  await reachHome(vault);
  expect(statusOf(vault)).toBe('open');
  expect(ads.load).toHaveBeenCalledTimes(1);
  expect(ads.show).not.toHaveBeenCalled();
});
