import { expect, test, vi } from 'vitest';
import { startApp } from '../../support/testVault';
import { outcome, PIN, statusOf, vaultWithPin } from './lockedVault';

async function locked() {
  const { device, vault } = await vaultWithPin();
  vault.lockNow();
  return { device, vault };
}

async function guessFiveTimes(vault) {
  for (let guess = 0; guess < 5; guess++) {
    expect(await outcome(vault.unlock('0000'))).toBe('pin-wrong');
  }
}

test('each round of five doubles the lockout, up to an hour, and the right PIN ends that', async () => {
  const { device, vault } = await locked();
  for (const seconds of [30, 60, 120, 240, 480, 960, 1920, 3600, 3600]) {
    await guessFiveTimes(vault);
    expect(vault.lock.secondsLeft()).toBe(seconds);
    device.pass(seconds - 1);
    expect(await outcome(vault.unlock(PIN))).toBe('locked-out');
    device.pass(1);
  }
  await vault.unlock(PIN);
  vault.lockNow();
  await guessFiveTimes(vault);
  expect(vault.lock.secondsLeft()).toBe(30);
});

test('the right PIN as the fifth attempt opens the vault with no lockout', async () => {
  const { vault } = await locked();
  for (const pin of ['0000', '0001', '0002', '0003', PIN]) await outcome(vault.unlock(pin));
  expect([statusOf(vault), vault.lock.secondsLeft()]).toEqual(['open', 0]);
});

test('attempts made at once are each counted', async () => {
  const { vault } = await locked();
  const pins = ['0000', '0001', '0002', '0003', '0004', PIN];
  const outcomes = await Promise.all(pins.map((pin) => outcome(vault.unlock(pin))));
  expect(outcomes.at(-1)).toBe('locked-out');
});

test('stopping the app during a check earns no free guess', async () => {
  const { device } = await locked();
  const stopped = vi.spyOn(device.crypto, 'deriveKey').mockRejectedValue(new Error('stopped'));
  for (let guess = 0; guess < 5; guess++) {
    expect(await outcome((await startApp(device)).unlock('0000'))).toBe('stopped');
  }
  stopped.mockRestore();
  device.pass(10);
  expect((await startApp(device)).lock.secondsLeft()).toBe(20);
});

test('setting the clock back does not lengthen a lockout, even across a restart', async () => {
  const { device, vault } = await locked();
  await guessFiveTimes(vault);
  device.pass(20);
  device.moveClock(-86_400);
  expect(vault.lock.secondsLeft()).toBe(10);

  const restarted = await startApp(device);
  expect(restarted.lock.secondsLeft()).toBe(10);
  device.pass(10);
  expect(await outcome(restarted.unlock(PIN))).toBe('ok');
});

test('a clock set back while the app is closed costs one lockout at most', async () => {
  const { device, vault } = await locked();
  await guessFiveTimes(vault);
  device.moveClock(-86_400);
  const restarted = await startApp(device);
  expect(restarted.lock.secondsLeft()).toBe(30);
  device.pass(30);
  expect(await outcome(restarted.unlock(PIN))).toBe('ok');
});
