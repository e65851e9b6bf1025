import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { expect, test, vi } from 'vitest';
import { DEFAULT_SETTINGS } from '@/model/settings';
import { updateSettings } from '@/vault/settings';
import { injectFaults } from '../../support/faults';
import { addDocument, startApp, stopApp, storeBytes } from '../../support/testVault';
import { lockDevice, openOf, outcome, PIN, PROMPT, titlesIn, vaultWithPin } from './lockedVault';

test('locking lets go of the key and the documents', async () => {
  setFlagsFromString('--expose-gc');
  const { vault } = await vaultWithPin();
  const held = ['sealer', 'snapshot'].map((part) => new WeakRef(openOf(vault)[part]));
  vault.lockNow();
  await vault.reminders.settled();
  await new Promise(setImmediate);
  runInNewContext('gc')();
  expect(held.map((part) => part.deref())).toEqual([undefined, undefined]);
});

test('work that began before the lock lands, and the next Unlock sees it', async () => {
  const { device, vault } = await vaultWithPin();
  const beforeLock = openOf(vault);
  vault.lockNow();
  expect(beforeLock.closed.aborted).toBe(true);
  await addDocument(beforeLock, { title: 'While locked' });

  await Promise.all([vault.unlock(PIN), addDocument(beforeLock, { title: 'While unlocking' })]);
  await addDocument(openOf(vault), { title: 'Newer' });
  vault.lockNow();
  await vault.unlock(PIN);
  await addDocument(beforeLock, { title: 'Two locks later' });

  const all = ['Newer', 'Passport', 'Two locks later', 'While locked', 'While unlocking'];
  expect(titlesIn(vault)).toEqual(all);
  const restarted = await startApp(device);
  await restarted.unlock(PIN);
  expect(titlesIn(restarted)).toEqual(all);
});

test('with a lock, notifications name no document unless the owner says so', async () => {
  const device = lockDevice();
  const vault = await startApp(device);
  async function named() {
    await vault.reminders.settled();
    return [...device.system.pending.values()].map((alarm) =>
      /Passport/.test(JSON.stringify(alarm)),
    );
  }
  await addDocument(openOf(vault), { title: 'Passport', expiryDate: '2027-01-27' });
  expect(await named()).toEqual([true, true]);
  await vault.lock.set('pin', PIN);
  expect(await named()).toEqual([false, false]);
  await updateSettings(vault, { titlesInNotifications: true });
  expect(await named()).toEqual([true, true]);
  await updateSettings(vault, { titlesInNotifications: false });
  expect(await named()).toEqual([false, false]);
  await vault.lock.remove(PIN);
  expect(await named()).toEqual([true, true]);
});

test('reminders that the system lost are armed again at start, before Unlock', async () => {
  const { device } = await vaultWithPin();
  await stopApp(device);
  device.system.loseAlarms();
  await startApp(device);
  expect(device.system.pending.size).toBe(2);
});

test('Delete all data leaves a first launch, with another key', async () => {
  const { device, vault } = await vaultWithPin();
  const open = openOf(vault);
  await addDocument(open, { pages: [await storeBytes(open, 'page')] });
  await vault.lock.enableBiometrics(PIN, PROMPT);
  await updateSettings(vault, { adConsent: 'granted', lockOffered: true });
  const key = Buffer.from(device.sensor.key).toString('base64');
  vault.lockNow();
  await outcome(vault.unlock('0000'));
  device.removePlainCopies = vi.fn(async () => {});

  await vault.deleteAllData();

  expect(titlesIn(vault)).toEqual([]);
  expect(vault.settings.getState()).toEqual(DEFAULT_SETTINGS);
  expect(vault.lock.kind.getState()).toBe('none');
  expect(await device.files.list()).toEqual([]);
  expect(device.system.pending.size).toBe(0);
  expect(device.sensor.key).toBeUndefined();
  expect([...device.keychain.values()].join()).not.toContain(key);
  expect(device.removePlainCopies).toHaveBeenCalled();
});

test('nothing that was running writes into the vault after Delete all data', async () => {
  const { device, vault } = await vaultWithPin();
  const old = openOf(vault);
  const { write } = device.files;
  let letThrough;
  device.files.write = (...args) =>
    new Promise((resolve) => (letThrough = resolve)).then(() => write(...args));
  const slowSave = outcome(
    storeBytes(old, 'page').then((page) => addDocument(old, { pages: [page] })),
  );
  await vi.waitFor(() => expect(letThrough).toBeDefined());
  const changeOfPin = vault.lock.set('pin', '7350', PIN);

  await vault.deleteAllData();
  letThrough();
  await changeOfPin;

  expect(await slowSave).toBe('vault-erased');
  expect(await outcome(storeBytes(old, 'page'))).toBe('vault-erased');
  expect(await outcome(updateSettings(old, { reminderHour: 7 }))).toBe('vault-erased');
  expect(await device.files.list()).toEqual([]);
  expect(titlesIn(await startApp(device))).toEqual([]);
});

test('a stop at each step of Delete all data leaves an app that starts empty', async () => {
  const device = lockDevice();
  const faults = injectFaults(device);
  for (let step = 0, stopped = true; stopped; step++) {
    const { vault } = await vaultWithPin(device);
    await vault.reminders.settled();
    faults.failAfter(step, 'stop');
    await vault.deleteAllData();
    await stopApp(device);
    stopped = faults.heal();
    expect(titlesIn(await startApp(device))).toEqual([]);
  }
  expect(faults.struck).toBeGreaterThan(0);
});
