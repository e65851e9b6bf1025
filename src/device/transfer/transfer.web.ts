import { getDocumentAsync } from 'expo-document-picker';
import type { TransferPorts } from '@/model/ports/transfer';
import { download } from '../sharing/download';
import { browserFiles } from '../storage/browserFiles';
import { reportingDiskFull } from '../storage/diskFull';
import { asLargeFile, createIn } from './browserFiles';
import { browserFolders, forgetFolders } from './browserFolders';
import { temporaryArea } from './temporaryArea';

const FOLDER = 'transfer';

const area = temporaryArea(browserFiles(FOLDER));

export const transferPorts: TransferPorts = {
  sweepTransfers: area.ports.sweepTransfers,
  eraseTransfers: () => area.ports.eraseTransfers().then(forgetFolders),

  async pickLargeFile() {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return undefined;
    URL.revokeObjectURL(asset.uri);
    return asLargeFile(asset.file);
  },

  // Written to the origin's private folder first: a download can be neither streamed nor read back.
  async createLargeFile(name, mime) {
    const entry = area.claim();
    const { handle, ...file } = await reportingDiskFull(async () => {
      const root = await navigator.storage.getDirectory();
      return createIn(await root.getDirectoryHandle(FOLDER, { create: true }), entry);
    });
    let offered = false;
    return {
      ...file,
      async discard() {
        if (!offered) await file.discard().catch(() => undefined);
        await area.release(entry, offered);
      },
      async offer() {
        offered = true;
        download(new File([await handle.getFile()], name, { type: mime }));
      },
    };
  },

  folders: 'showDirectoryPicker' in window ? browserFolders : undefined,
};
