import { nodeCrypto } from '@/device/storage/crypto.node';
import { addDocument, startApp, testDevice } from '../../support/testVault';

export const PIN = '4821';
export const PROMPT = { title: 'Unlock', cancel: 'Cancel' };

export const statusOf = (vault) => vault.state.getState().status;
export const openOf = (vault) => vault.state.getState().open;
export const titlesIn = (vault) =>
  [...openOf(vault).snapshot.getState().byId.values()].map(({ title }) => title).sort();

/** The code that a call fails with, or `ok`. */
export const outcome = (call) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? error.message,
  );

/** A device with a fingerprint reader, whose time passes on demand. A PIN costs one round here. */
export function lockDevice(ports = {}) {
  let uptime = 0;
  const sensor = { key: undefined, recognises: true };
  const prompt = () => (sensor.recognises ? Promise.resolve() : Promise.reject(new Error('No')));
  const device = testDevice({
    uptime: () => uptime,
    crypto: {
      ...nodeCrypto,
      deriveKey: (secret, salt, _, length) => nodeCrypto.deriveKey(secret, salt, 1, length),
    },
    biometrics: {
      keep: (key) => prompt().then(() => void (sensor.key = key.slice())),
      release: async () => sensor.key && prompt().then(() => sensor.key.slice()),
      forget: async () => void (sensor.key = undefined),
    },
    ...ports,
  });
  const moveClock = (seconds) => device.clock.set(device.clock.now().getTime() + seconds * 1000);
  function pass(seconds) {
    uptime += seconds * 1000;
    moveClock(seconds);
  }
  return Object.assign(device, { sensor, moveClock, pass });
}

/** Open, with a passport in it and a PIN set. */
export async function vaultWithPin(device = lockDevice()) {
  const vault = await startApp(device);
  await addDocument(openOf(vault), { title: 'Passport', expiryDate: '2027-01-27' });
  await vault.lock.set('pin', PIN);
  return { device, vault };
}
