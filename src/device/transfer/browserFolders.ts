import { clear, createStore, get, set } from 'idb-keyval';
import { VaultError } from '@/model/errors';
import type { Folders } from '@/model/ports/transfer';
import { deviceCrypto } from '../storage/crypto';
import { createIn } from './browserFiles';
import { inFolder } from './inFolder';

const WRITABLE = { mode: 'readwrite' } as const;

// Chromium's parts of the File System Access API, which TypeScript's own types lack.
type ChosenHandle = FileSystemDirectoryHandle & {
  requestPermission(options: typeof WRITABLE): Promise<PermissionState>;
};
declare function showDirectoryPicker(options: typeof WRITABLE): Promise<ChosenHandle>;

/** A handle can be kept nowhere but in IndexedDB. */
const handles = createStore('vault-folders', 'handles');

export const forgetFolders = (): Promise<void> => clear(handles);

export const browserFolders: Folders = {
  async choose() {
    try {
      const handle = await showDirectoryPicker(WRITABLE);
      const reference = deviceCrypto.randomId();
      await set(reference, handle, handles);
      return { reference, name: handle.name };
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return undefined;
      throw new VaultError('folder-unavailable', {}, error);
    }
  },

  open({ reference }) {
    const withHandle = <Result>(work: (handle: ChosenHandle) => Promise<Result>): Promise<Result> =>
      inFolder(async () => {
        const handle = await get<ChosenHandle>(reference, handles);
        if (!handle) throw new VaultError('folder-unavailable');
        return work(handle);
      });

    async function namesIn(handle: ChosenHandle): Promise<string[]> {
      const names: string[] = [];
      for await (const name of handle.keys()) names.push(name);
      return names;
    }

    return {
      requestAccess: () =>
        withHandle(async (handle) => void (await handle.requestPermission(WRITABLE))),
      list: () => withHandle(namesIn),
      create: (name) => withHandle((handle) => createIn(handle, name)),
      remove: (name) =>
        withHandle(async (handle) => {
          if ((await namesIn(handle)).includes(name)) await handle.removeEntry(name);
        }),
    };
  },
};
