import { getDocumentAsync } from 'expo-document-picker';

import { extensionOf } from '@/model/fileName';
import { PAGE_MIMES, PDF_MIME } from '@/model/fileType';
import type { IncomingFile } from '@/model/page';
import type { CapturePorts, DropListener } from '@/model/ports/capture';

import { browserFile } from './browserFile';

async function pickFiles(mimes: string[]): Promise<IncomingFile[]> {
  // By extension as well, because Windows and Linux often know no type for HEIC.
  const type = mimes.flatMap((mime) => [mime, `.${extensionOf(mime)}`]);
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).flatMap(({ uri, file }) => {
    // This address would go on serving the plain file after the vault has locked.
    URL.revokeObjectURL(uri);
    return file ? browserFile(file) : [];
  });
}

function onDroppedFiles({ onHover, onFiles }: DropListener): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };

  function take(event: Event, transfer: DataTransfer | null): void {
    onHover(false);
    if (!transfer?.files.length) return;
    event.preventDefault();
    onFiles([...transfer.files].map(browserFile));
  }

  function hover(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave the app to show the file.
    event.preventDefault();
    onHover(true);
  }

  function paste(event: ClipboardEvent): void {
    // Office programs put a picture of copied text beside the text itself.
    const inField = event.target instanceof Element && event.target.matches('input, textarea');
    if (inField && event.clipboardData?.types.includes('text/plain')) return;
    take(event, event.clipboardData);
  }

  window.addEventListener('dragover', hover, options);
  window.addEventListener('dragleave', (event) => event.relatedTarget ?? onHover(false), options);
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  window.addEventListener('paste', paste, options);
  return () => listening.abort();
}

/** `shareTarget.ts` answers this. Without a service worker, nothing can have been shared. */
async function takeSharedFiles(): Promise<IncomingFile[]> {
  if (!navigator.serviceWorker?.controller) return [];
  const shared = await (await fetch('shared-in/files')).formData();
  return shared.getAll('files').flatMap((file) => (file instanceof File ? browserFile(file) : []));
}

export const capturePorts: CapturePorts = {
  pickPhotos: () => pickFiles(PAGE_MIMES.filter((mime) => mime !== PDF_MIME)),
  pickFiles,
  onDroppedFiles,
  takeSharedFiles,
};
