import { Directory, File } from 'expo-file-system';
import { VaultError } from '@/model/errors';
import type { Folders } from '@/model/ports/transfer';
import { inFolder } from './inFolder';
import { createInCache, openCopy } from './phoneFiles';

export const androidFolders: Folders = {
  async choose() {
    try {
      const { uri, name } = await Directory.pickDirectoryAsync();
      // A folder at the top of a volume is named as in "primary:Backups".
      return { reference: uri, name: name.replace(/^[^:]*:(?=.)/, '') };
    } catch (error) {
      if (/cancelled/.test(String(error))) return undefined;
      throw new VaultError('folder-unavailable', {}, error);
    }
  },

  open({ reference }) {
    // A file's content address can't be built from its folder's, only found in the listing.
    const files = (): File[] =>
      new Directory(reference).list().filter((entry) => entry instanceof File);
    const find = (name: string): File | undefined => files().find((file) => file.name === name);
    const remove = (name: string): Promise<void> => inFolder(async () => find(name)?.delete());

    async function copyBack(name: string, to: File): Promise<void> {
      const saved = find(name);
      if (!saved) throw new VaultError('folder-unavailable');
      await saved.copy(to);
    }

    return {
      list: () => inFolder(async () => files().map(({ name }) => name)),
      remove,
      // It goes through the cache both ways. A handle on a content address does not hold on to its
      // file descriptor, which the garbage collector may then close in the middle of a backup.
      async create(name) {
        const cached = createInCache(name);
        return {
          write: cached.write,
          async finish() {
            await cached.finish();
            await inFolder(() => cached.file.copy(new Directory(reference)));
            await cached.discard();
          },
          reopen: () => openCopy(name, (to) => inFolder(() => copyBack(name, to))),
          discard: () => cached.discard().then(() => remove(name)),
        };
      },
    };
  },
};
