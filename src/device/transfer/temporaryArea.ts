import type { TransferPorts } from '@/model/ports/transfer';
import { deviceCrypto } from '../storage/crypto';

interface Entries {
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
}

interface TemporaryArea {
  /** A new entry's name. Sweeps spare it until it is released. */
  claim(): string;
  /** `offered` says that another app, or a download, may still be reading it. */
  release(name: string, offered?: boolean): Promise<void>;
  ports: Pick<TransferPorts, 'sweepTransfers' | 'eraseTransfers'>;
}

const MILLISECONDS_FOR_THE_RECEIVER = 10 * 60 * 1000;

export function temporaryArea(entries: Entries): TemporaryArea {
  const inUse = new Set<string>();

  // What stays behind goes in the next sweep.
  const tryToRemove = (name: string): Promise<void> => entries.remove(name).catch(() => undefined);

  async function sweepTransfers(): Promise<void> {
    const names = await entries.list();
    await Promise.all(names.filter((name) => !inUse.has(name)).map(tryToRemove));
  }

  return {
    claim() {
      const name = deviceCrypto.randomId();
      inUse.add(name);
      return name;
    },
    async release(name, offered) {
      inUse.delete(name);
      if (offered) setTimeout(() => void tryToRemove(name), MILLISECONDS_FOR_THE_RECEIVER);
      else await tryToRemove(name);
    },
    ports: {
      sweepTransfers,
      eraseTransfers() {
        inUse.clear();
        return sweepTransfers();
      },
    },
  };
}
