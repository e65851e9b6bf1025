import { createFileNamer, extensionOf } from '@/model/fileName';
import type { Page } from '@/model/page';
import type { OutgoingFile } from '@/model/ports/sharing';
import { pageSource } from '../pageFiles';
import type { OpenVault } from '../types';

/** A browser holds them all in memory, and Android passes them in one message of limited size. */
export const MOST_FILES_SHARED = 100;

const CROPPED = { sheet: 0, longSide: 4096, quality: 0.92 };

/** A document, or one of its earlier versions. */
export interface Shared {
  documentId: string;
  title: string;
  pages: Page[];
  number?: string;
}

export interface Original extends OutgoingFile {
  documentId: string;
  /** As it leaves: a turn is kept beside a file, so only a cropped page takes its turn along. */
  page: Page;
}

/** Each page byte for byte, named after its title. What the owner cropped away stays behind. */
export function originalsOf(vault: OpenVault, shared: Shared[]): Original[] {
  const uniqueName = createFileNamer();
  return shared.flatMap(({ documentId, title, pages }) =>
    pages.map((page, index): Original => {
      const source = pageSource(vault, page);
      const mime = page.crop ? 'image/jpeg' : page.mime;
      // Padded, so that "10" sorts after "09" wherever the files arrive.
      const number = String(index + 1).padStart(String(pages.length).length, '0');
      return {
        documentId,
        page: page.crop ? page : { ...page, rotation: 0 },
        mime,
        name: uniqueName(pages.length > 1 ? `${title} ${number}` : title, extensionOf(mime)),
        read: page.crop
          ? async () => (await vault.device.engine.render(source, CROPPED)).bytes
          : source.read,
      };
    }),
  );
}
