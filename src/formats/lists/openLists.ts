import { localDate, type CalendarDate } from '@/model/calendar';
import { VaultError, type ErrorCode } from '@/model/errors';
import type { IncomingFile } from '@/model/page';
import type { LargeFile } from '@/model/ports/transfer';
import type { BackupTools } from '../backup/header';
import { INDEX_NAME } from '../clearExport/planExport';
import { readZip, type ZipEntry } from '../zip/readZip';
import { headerScore } from './columnRoles';
import { findHeader, stackedTables } from './findHeader';
import {
  checkListLimit,
  givesExpiry,
  type Companions,
  type List,
  type OpenedLists,
  type Table,
} from './list';
import { readPaperless } from './paperless';
import { readCsv } from './readCsv';
import { readWorkbook, WORKBOOK_PATH } from './xlsx/readWorkbook';

export const MANIFEST_NAME = 'manifest.json';

const ALONE: Companions = { paths: async () => [], open: async () => undefined };

const SIGNATURE_BYTES = 64;
const JSON_START = /^(\xef\xbb\xbf)?\s*(\[\s*[{\]]|\{\s*")/;
const REFUSED: [RegExp, ErrorCode][] = [
  [/^$/, 'file-empty'],
  [/^\{"format":"vault-backup"/, 'list-is-backup'],
  // An old .xls, or an .xlsx with a password.
  [/^\xd0\xcf\x11\xe0/, 'list-other-spreadsheet'],
  [/^(%PDF|\xff\xd8\xff|\x89PNG|\0[^]{3}ftyp)/, 'list-is-page'],
];

/**
 * Opens a spreadsheet, or an export with its files, going by the content. `companions` are the
 * files beside it, where they can be reached. The file must stay open while they are read.
 */
export async function openLists(
  tools: BackupTools,
  file: Omit<LargeFile, 'close'>,
  companions = ALONE,
): Promise<OpenedLists> {
  const today = localDate(tools.clock.now());
  async function openText(
    text: IncomingFile,
    isJson: boolean,
    beside: Companions,
  ): Promise<OpenedLists> {
    if (isJson) return readPaperless(tools.encoding, text, beside, today);
    checkListLimit('textBytes', text.size);
    const table = { name: text.name, rows: await readCsv(await text.read()) };
    return { ...listsIn([table], today), companions: beside };
  }

  const start = String.fromCharCode(...(await file.readAt(0, SIGNATURE_BYTES)));
  const [, refusal] = REFUSED.find(([signature]) => signature.test(start)) ?? [];
  if (refusal) throw new VaultError(refusal);
  if (!start.startsWith('PK\x03\x04')) {
    const whole = { ...file, read: () => file.readAt(0, file.size) };
    return openText(whole, JSON_START.test(start), companions);
  }

  const entries = await readZip(file);
  if (entries.has(WORKBOOK_PATH)) {
    const sheets = (await readWorkbook(tools.encoding, entries)).filter(({ rows }) => rows[0]);
    const nameOf = (sheet: Table): string =>
      sheets[1] ? `${file.name}, ${sheet.name}` : file.name;
    const tables = sheets.map((sheet) => ({ ...sheet, sheet: sheet.name, name: nameOf(sheet) }));
    return { ...listsIn(tables, today), companions };
  }
  const { name, inside } = findExport(entries);
  const index = (await inside.open(name)) as IncomingFile;
  return openText({ ...index, name: file.name }, name === MANIFEST_NAME, inside);
}

function listsIn(tables: Table[], today: CalendarDate): Omit<OpenedLists, 'companions'> {
  const found = tables
    .filter(({ hidden }) => !hidden)
    .flatMap(stackedTables)
    .map((table) => findHeader(table, today));
  const lists = found.map(({ list }) => list).filter(({ rows }) => rows.length > 0);
  if (lists.length === 0) throw new VaultError('list-empty');
  // Beside a real list, a sheet of instructions or of choices for a menu holds no documents.
  const isReal = (list: List): boolean =>
    givesExpiry(list) || headerScore(list.columns.map(({ name }) => name)) > 1;
  for (const list of lists.some(isReal) ? lists.filter((each) => !isReal(each)) : []) {
    list.columns = list.columns.map(({ name }) => ({ name, role: 'detail' }));
  }
  const reason = new VaultError('list-sheet-hidden');
  const hidden = tables.filter((table) => table.hidden).map(({ name }) => ({ name, reason }));
  return { lists, skipped: [...hidden, ...found.flatMap(({ skipped }) => skipped)] };
}

/** An export may have been zipped together with the folder that holds it. */
function findExport(entries: Map<string, ZipEntry>): { name: string; inside: Companions } {
  const [names] = [...entries.keys()]
    .map((path) => path.split('/'))
    .filter((parts) => [INDEX_NAME, MANIFEST_NAME].includes(parts.at(-1) ?? ''))
    .sort((one, other) => one.length - other.length);
  const name = names?.pop();
  if (!names || !name) {
    const isOpenOfficeOrNumbers = entries.has('content.xml') || entries.has('Index/Document.iwa');
    throw new VaultError(isOpenOfficeOrNumbers ? 'list-other-spreadsheet' : 'list-unknown-zip');
  }

  const folder = [...names, ''].join('/');
  // macOS zips accents as separate characters, and adds a "._" twin of each file.
  const files = new Map(
    [...entries]
      .filter(([path]) => path.startsWith(folder) && !path.includes('/._'))
      .map(([path, entry]) => [path.slice(folder.length).normalize('NFC'), entry]),
  );
  const inside: Companions = {
    paths: async () => [...files.keys()],
    async open(path) {
      const entry = files.get(path.normalize('NFC'));
      return entry && { name: path, size: entry.size, read: entry.read };
    },
  };
  return { name, inside };
}
