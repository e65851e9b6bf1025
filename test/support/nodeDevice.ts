import { nodeStorage } from '@/device/storage/node';
import { VaultError } from '@/model/errors';
import { notificationSystem } from './notificationSystem';

const fail = () => Promise.reject(new VaultError('engine-failed'));

/** The vault must work without the page engine. A test that draws passes `nodeEngine()`. */
const deadEngine = {
  sheetSizes: fail,
  render: fail,
  thumbnail: fail,
  readText: fail,
  findCorners: fail,
  safeCopy: fail,
  forget: async () => {},
};

/** Real SQLite, files and crypto in `folder`, with a clock that stands still until it is set. */
export function nodeDevice(folder, { now = '2027-01-07T10:24', platform = 'ios', ...ports } = {}) {
  let moment = new Date(now);
  const clock = { now: () => new Date(moment), set: (to) => void (moment = new Date(to)) };
  const system = notificationSystem(clock, platform);
  const keychain = new Map();
  return {
    ...nodeStorage(folder),
    clock,
    uptime: () => 0,
    notifications: system.port,
    engine: deadEngine,
    secrets: {
      read: async (name) => keychain.get(name),
      write: async (name, value) => void keychain.set(name, value),
      remove: async (name) => void keychain.delete(name),
    },
    ...ports,
    folder,
    system,
    keychain,
  };
}
