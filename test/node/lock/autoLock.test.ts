import { expect, onTestFinished, test, vi } from 'vitest';
import { updateSettings } from '@/vault/settings';
import { startApp } from '../../support/testVault';
import { lockDevice, PIN, statusOf, vaultWithPin } from './lockedVault';

function statusAfter(vault, whileAway) {
  vault.noticePresence('background');
  whileAway();
  vault.noticePresence('inactive');
  vault.noticePresence('active');
  return statusOf(vault);
}

function openPicker(vault) {
  let close;
  const flow = vault.withGrace(() => new Promise((resolve) => (close = resolve)));
  return () => (close(), flow);
}

test('the vault locks after 60 s in the background, and not before', async () => {
  const { device, vault } = await vaultWithPin();
  expect(statusAfter(vault, () => device.pass(59))).toBe('open');
  expect(statusAfter(vault, () => device.pass(59))).toBe('open');
  expect(statusAfter(vault, () => device.pass(60))).toBe('locked');
});

test('without a lock it stays open', async () => {
  const device = lockDevice();
  expect(statusAfter(await startApp(device), () => device.pass(90))).toBe('open');
});

test('a look at the app switcher does not lock, even with no delay', async () => {
  const { vault } = await vaultWithPin();
  await updateSettings(vault, { autoLockSeconds: 0 });
  vault.noticePresence('inactive');
  vault.noticePresence('active');
  expect(statusOf(vault)).toBe('open');
  expect(statusAfter(vault, () => {})).toBe('locked');
});

test.each([
  ['the phone slept', 1, 3600],
  ['the clock is set back to just after leaving', 90, -80],
  ['the phone slept, and the clock is set back a day', 1, -86_400],
])('it locks when %s', async (_, secondsAwake, clockShift) => {
  const { device, vault } = await vaultWithPin();
  const status = statusAfter(vault, () => {
    device.pass(secondsAwake);
    device.moveClock(clockShift);
  });
  expect(status).toBe('locked');
});

test('where timers run in the background, it locks without waiting for a return', async () => {
  const { vault } = await vaultWithPin();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  vault.noticePresence('background');
  vi.advanceTimersByTime(60_000);
  expect(statusOf(vault)).toBe('locked');
});

test('a picker gets five minutes, and one that never returns gets them once', async () => {
  const { device, vault } = await vaultWithPin();
  openPicker(vault);
  expect(statusAfter(vault, () => device.pass(299))).toBe('open');
  expect(statusAfter(vault, () => device.pass(300))).toBe('locked');
  await vault.unlock(PIN);
  expect(statusAfter(vault, () => device.pass(60))).toBe('locked');
});

test('plain copies go at start and at lock, but not from under a picker', async () => {
  const removePlainCopies = vi.fn(async () => {});
  const { device, vault } = await vaultWithPin(lockDevice({ removePlainCopies }));
  device.engine = { forget: vi.fn(async () => {}) };
  expect(removePlainCopies).toHaveBeenCalledTimes(1);

  const closePicker = openPicker(vault);
  vault.lockNow();
  await new Promise(setImmediate);
  expect(removePlainCopies).toHaveBeenCalledTimes(1);

  await closePicker();
  await vi.waitFor(() => expect(removePlainCopies).toHaveBeenCalledTimes(2));
  expect(device.engine.forget).toHaveBeenCalled();
});
