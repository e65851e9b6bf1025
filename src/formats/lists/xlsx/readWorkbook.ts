import { VaultError } from '@/model/errors';
import type { Encoding } from '@/model/ports/storage';
import type { ZipEntry } from '../../zip/readZip';
import { checkListLimit, type Table } from '../list';
import { readStyles } from './numberFormats';
import { readSheet, readStrings } from './readSheet';
import { walkXml } from './walkXml';

// read-excel-file drops the zeros that a format such as 00000 shows, and unpacks in a web worker,
// which a phone lacks. So only the walk through a workbook's parts is ours.

export const WORKBOOK_PATH = 'xl/workbook.xml';

export async function readWorkbook(
  encoding: Encoding,
  entries: ReadonlyMap<string, ZipEntry>,
): Promise<Table[]> {
  let unpackedBytes = 0;
  async function part(path: string): Promise<string> {
    const entry = entries.get(path.startsWith('/') ? path.slice(1) : `xl/${path}`);
    if (!entry) throw new Error(`${path} is missing`);
    checkListLimit('markupBytes', (unpackedBytes += entry.size));
    return encoding.decodeUtf8(await entry.read());
  }

  return readParts(part).catch((error: unknown) => {
    throw error instanceof VaultError ? error : new VaultError('list-workbook-damaged', {}, error);
  });
}

async function readParts(part: (path: string) => Promise<string>): Promise<Table[]> {
  /** By id, and by the last word of the type. */
  const paths = new Map<string | undefined, string>();
  await walkXml(await part('_rels/workbook.xml.rels'), {
    open: {
      Relationship(attribute) {
        const path = attribute('Target') ?? '';
        paths.set(attribute('Id'), path).set(attribute('Type')?.split('/').pop(), path);
      },
    },
  });

  const sheets: { name: string; path: string; hidden: boolean }[] = [];
  let epoch1904 = false;
  await walkXml(await part(`/${WORKBOOK_PATH}`), {
    open: {
      workbookPr: (attribute) => (epoch1904 ||= /^(1|true)$/.test(attribute('date1904') ?? '')),
      sheet: (attribute) =>
        sheets.push({
          name: attribute('name') ?? '',
          path: paths.get(attribute('id')) ?? '',
          hidden: (attribute('state') ?? 'visible') !== 'visible',
        }),
    },
  });

  const [strings, styles] = [paths.get('sharedStrings'), paths.get('styles')];
  const workbook = {
    strings: strings ? await readStrings(await part(strings)) : [],
    styles: styles ? await readStyles(await part(styles), epoch1904) : [],
    cellCount: 0,
  };
  const tables: Table[] = [];
  for (const { path, ...sheet } of sheets) {
    tables.push({ ...sheet, rows: await readSheet(await part(path), workbook) });
  }
  return tables;
}
