import { pbkdf2Sync } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { injectFaults } from '../../support/faults';
import { addDocument, startApp, stopApp, testDevice } from '../../support/testVault';
import {
  lockDevice,
  openOf,
  outcome,
  PIN,
  PROMPT,
  statusOf,
  titlesIn,
  vaultWithPin,
} from './lockedVault';

test('with a PIN, the secure store holds a salted hash and no key', async () => {
  const device = testDevice();
  const vault = await startApp(device);
  const { key } = JSON.parse(device.keychain.get('vault-key'));
  await vault.lock.set('pin', PIN);

  const stored = [...device.keychain.values()].join();
  const { pinSalt, pinHash } = JSON.parse(stored);
  const block = pbkdf2Sync(PIN, Buffer.from(pinSalt, 'base64'), 220_000, 64, 'sha512');
  expect(pinHash).toBe(block.subarray(0, 32).toString('base64'));
  expect(stored).not.toContain(key);
  expect(stored).not.toContain(block.subarray(32).toString('base64'));
});

test('a vault with a PIN starts locked, and only that PIN opens it', async () => {
  const vault = await startApp((await vaultWithPin()).device);
  expect(await outcome(vault.unlock('4822'))).toBe('pin-wrong');
  expect(statusOf(vault)).toBe('locked');
  await vault.unlock(PIN);
  expect(titlesIn(vault)).toEqual(['Passport']);
});

test('a PIN has 4 to 8 digits, and a passphrase 10 characters', async () => {
  const { lock } = await startApp(lockDevice());
  for (const pin of ['', '123', '123456789', '12a4', '1234\n']) {
    expect(await outcome(lock.set('pin', pin))).toBe('pin-invalid');
  }
  expect(await outcome(lock.set('passphrase', 'too short'))).toBe('passphrase-invalid');
  expect(await outcome(lock.set('pin', '00000000'))).toBe('ok');
});

test('a passphrase opens however its accents were typed', async () => {
  const { vault } = await vaultWithPin();
  await vault.lock.set('passphrase', 'café crème brûlée'.normalize('NFC'), PIN);
  vault.lockNow();
  await vault.unlock('café crème brûlée'.normalize('NFD'));
  expect(statusOf(vault)).toBe('open');
});

test('changing the lock in any way takes the current PIN', async () => {
  const { device, vault } = await vaultWithPin();
  const before = new Map(device.keychain);
  expect(await outcome(vault.lock.set('pin', '1111'))).toBe('pin-wrong');
  expect(await outcome(vault.lock.remove('1111'))).toBe('pin-wrong');
  expect(await outcome(vault.lock.enableBiometrics('1111', PROMPT))).toBe('pin-wrong');
  expect(device.keychain).toEqual(before);
  expect(device.sensor.key).toBeUndefined();
});

test.each([
  ['setting', 'none', '7350'],
  ['changing', PIN, '7350'],
  ['removing', PIN, 'none'],
])('a stop at each step of %s a PIN leaves the old lock or the new', async (_, old, next) => {
  const device = lockDevice();
  const faults = injectFaults(device);
  let vault = await startApp(device);
  await addDocument(openOf(vault));
  const change = (from, to) =>
    to === 'none' ? vault.lock.remove(from) : vault.lock.set('pin', to, from);
  if (old !== 'none') await change('none', old);

  async function restartAndOpen() {
    vault = await startApp(device);
    if (statusOf(vault) === 'open') return 'none';
    if ((await outcome(vault.unlock(old))) === 'ok') return old;
    return vault.unlock(next).then(() => next);
  }

  for (let step = 0, stopped = true; stopped; step++) {
    await vault.reminders.settled();
    faults.failAfter(step, 'stop');
    const confirmed = (await outcome(change(old, next))) === 'ok';
    await stopApp(device);
    stopped = faults.heal();

    const opener = await restartAndOpen();
    expect(confirmed ? [next] : [old, next]).toContain(opener);
    expect(titlesIn(vault)).toEqual(['Passport']);
    if (opener === next) await change(next, old);
  }
  expect(faults.struck).toBeGreaterThan(0);
});

describe('the secure store', () => {
  test('a missing key opens nothing, is never replaced, and works again once it is back', async () => {
    const { device } = await vaultWithPin();
    const entry = device.keychain.get('vault-key');
    device.keychain.clear();

    const vault = await startApp(device);
    expect(vault.state.getState()).toMatchObject({
      status: 'failed',
      error: { code: 'key-missing' },
    });
    expect(device.keychain.size).toBe(0);

    device.keychain.set('vault-key', entry);
    await vault.start();
    await vault.unlock(PIN);
    expect(titlesIn(vault)).toEqual(['Passport']);
  });

  test.each([undefined, '{"lock":'])(
    'with the entry %s for good, the owner can begin again',
    async (entry) => {
      const { device } = await vaultWithPin();
      device.keychain.set('vault-key', entry);
      const vault = await startApp(device);
      expect(statusOf(vault)).toBe('failed');
      await vault.deleteAllData();
      expect(titlesIn(vault)).toEqual([]);
    },
  );

  test('a store that throws once at each call goes unnoticed', async () => {
    const device = lockDevice();
    for (const [name, call] of Object.entries(device.secrets)) {
      let calls = 0;
      device.secrets[name] = (...args) =>
        calls++ % 2 === 0 ? Promise.reject(new Error('Keystore is busy')) : call(...args);
    }
    await vaultWithPin(device);
    const vault = await startApp(device);
    expect(statusOf(vault)).toBe('locked');
    await vault.unlock(PIN);
    expect(titlesIn(vault)).toEqual(['Passport']);
  });

  test('entries left by an earlier install neither lock nor open the new vault', async () => {
    const { device, vault: earlier } = await vaultWithPin();
    await earlier.lock.enableBiometrics(PIN, PROMPT);
    const earlierKey = Buffer.from(device.sensor.key).toString('base64');
    await stopApp(device);
    await device.eraseStorage();

    const vault = await startApp(device);
    expect(titlesIn(vault)).toEqual([]);
    expect(vault.lock.kind.getState()).toBe('none');
    expect(device.sensor.key).toBeUndefined();
    expect(device.keychain.get('vault-key')).not.toContain(earlierKey);
  });
});

describe('biometrics', () => {
  async function lockedWithBiometrics() {
    const { device, vault } = await vaultWithPin();
    await vault.lock.enableBiometrics(PIN, PROMPT);
    vault.lockNow();
    return { sensor: device.sensor, vault };
  }

  test('they open the vault, after a change of PIN too, and go with the lock', async () => {
    const { sensor, vault } = await lockedWithBiometrics();
    await vault.lock.set('pin', '7350', PIN);
    await vault.unlockWithBiometrics('Unlock');
    expect(titlesIn(vault)).toEqual(['Passport']);

    await vault.lock.remove('7350');
    expect(sensor.key).toBeUndefined();
    expect(vault.settings.getState().biometricsEnabled).toBe(false);
  });

  test('a failed prompt leaves them on, and the vault locked', async () => {
    const { sensor, vault } = await lockedWithBiometrics();
    sensor.recognises = false;
    expect(await outcome(vault.unlockWithBiometrics('Unlock'))).toBe('biometrics-refused');
    expect(statusOf(vault)).toBe('locked');
    expect(vault.settings.getState().biometricsEnabled).toBe(true);
  });

  test.each([
    ['no key', undefined],
    ["another vault's key", new Uint8Array(32)],
  ])('when they give %s they turn off, and the PIN still works', async (_, key) => {
    const { sensor, vault } = await lockedWithBiometrics();
    sensor.key = key;
    expect(await outcome(vault.unlockWithBiometrics('Unlock'))).toBe('biometrics-changed');
    expect(vault.settings.getState().biometricsEnabled).toBe(false);
    await vault.unlock(PIN);
    expect(titlesIn(vault)).toEqual(['Passport']);
  });
});
