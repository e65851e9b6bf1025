import type { PageSource } from '@/model/ports/engine';
import { failEngine } from '../failure';
import { cropped } from './crop';
import type { EngineHost, FileSheet, OpenFile } from './host';
import { openPhoto } from './photo';
import { turned } from './turn';

/** Far more than fit in a file of the largest size, though a small file can claim millions. */
const MAX_SHEETS = 5000;

export interface OpenFiles {
  file(source: PageSource): Promise<OpenFile>;
  /** As the owner sees it. Asking again gives the same object, by which OCR knows its sheet. */
  sheet(source: PageSource, index: number): Promise<FileSheet>;
  close(): Promise<void>;
}

async function open(host: EngineHost, source: PageSource): Promise<OpenFile> {
  const bytes = await source.read();
  if (source.mime !== 'application/pdf') return openPhoto(host, bytes, source.mime);
  const { openPdf } = await import('./pdf').catch(failEngine);
  return openPdf(host, bytes, source.password);
}

/** Keeps the latest file open, and no more: a decoded photo takes about 50 MB. */
export function createOpenFiles(host: EngineHost): OpenFiles {
  let latestFile: { id: string; file: OpenFile } | undefined;
  let latestSheet: { id: string; sheet: FileSheet } | undefined;

  async function close(): Promise<void> {
    const closing = latestFile?.file;
    latestFile = latestSheet = undefined;
    await closing?.close();
  }

  async function file(source: PageSource): Promise<OpenFile> {
    const id = JSON.stringify([source.key, source.password]);
    if (latestFile?.id !== id) {
      await close();
      latestFile = { id, file: await open(host, source) };
    }
    if (latestFile.file.sheetCount > MAX_SHEETS) throw new Error('The PDF has too many pages');
    return latestFile.file;
  }

  async function sheet(source: PageSource, index: number): Promise<FileSheet> {
    const opened = await file(source);
    const { crop, rotation } = source;
    const id = JSON.stringify([index, crop, rotation]);
    if (latestSheet?.id !== id) {
      const whole = await opened.sheet(index);
      const paper = crop && opened.kind === 'image' ? cropped(host, whole, crop) : whole;
      latestSheet = { id, sheet: rotation ? turned(host, paper, rotation) : paper };
    }
    return latestSheet.sheet;
  }

  return { file, sheet, close };
}
