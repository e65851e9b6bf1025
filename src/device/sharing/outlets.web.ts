import type { Bytes } from '@/model/bytes';
import type {
  OutgoingFile,
  PictureAddress,
  ShareOutcome,
  SharingPorts,
} from '@/model/ports/sharing';

import { download } from './download';

// Chromium drops every download after the tenth within one second.
const DOWNLOADS_AT_ONCE = 10;
const PAUSE_MS = 1200;

async function share(outgoing: OutgoingFile[]): Promise<ShareOutcome> {
  const files: File[] = [];
  for (const { name, mime, read } of outgoing) {
    files.push(new File([await read()], name, { type: mime }));
  }

  if (navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files });
      return 'offered';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
      // The sheet refuses some types, large files, and files that took too long after the tap.
    }
  }

  for (const [index, file] of files.entries()) {
    if (index > 0 && index % DOWNLOADS_AT_ONCE === 0) {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
    download(file);
  }
  return 'downloading';
}

function pictureAddress(bytes: Bytes, mime: string): PictureAddress {
  const uri = URL.createObjectURL(new Blob([bytes], { type: mime }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const outlets: Omit<SharingPorts, 'copyText'> = { share, pictureAddress };
