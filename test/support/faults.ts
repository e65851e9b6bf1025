import { VaultError } from '@/model/errors';

export const FAULTS = ['stop', 'disk-full', 'io-error'];

/**
 * Makes a device's writes to its database, files and secure store fail on demand. A stop refuses
 * everything from then on, a full disk every later write but a removal, and an I/O error that one.
 */
export function injectFaults(device) {
  const { files, secrets, openDatabase } = device;
  let plan;
  const faults = {
    /** How many planned faults have struck. */
    struck: 0,
    /** Lets `writes` more writes through, then fails in the way named. */
    failAfter: (writes, kind) => void (plan = { writes, kind, struck: false }),
    /** Returns whether the planned fault was reached. */
    heal() {
      const struck = plan?.struck ?? false;
      plan = undefined;
      return struck;
    },
  };

  function refuseIfStopped() {
    if (plan?.struck && plan.kind === 'stop') throw new Error('The app has stopped');
  }

  function beforeWrite({ needsRoom }) {
    refuseIfStopped();
    if (!plan || (plan.kind === 'disk-full' && !needsRoom)) return;
    if (plan.struck ? plan.kind !== 'disk-full' : plan.writes-- > 0) return;
    faults.struck += Number(!plan.struck);
    plan.struck = true;
    throw plan.kind === 'disk-full' ? new VaultError('disk-full') : new Error(plan.kind);
  }

  const guarded =
    (write, needsRoom) =>
    async (...args) => {
      beforeWrite({ needsRoom });
      return write(...args);
    };

  device.files = {
    ...files,
    remove: guarded(files.remove, false),
    async write(name, bytes) {
      refuseIfStopped();
      try {
        beforeWrite({ needsRoom: true });
      } catch (error) {
        await files.write(name, bytes.subarray(0, bytes.length / 2));
        throw error;
      }
      await files.write(name, bytes);
    },
  };
  device.secrets = {
    ...secrets,
    write: guarded(secrets.write, true),
    remove: guarded(secrets.remove, false),
  };
  device.openDatabase = async () => {
    const database = await openDatabase();
    return {
      ...database,
      run: guarded(database.run, true),
      exec: (sql) => guarded(database.exec, sql !== 'ROLLBACK')(sql),
    };
  };
  return faults;
}
