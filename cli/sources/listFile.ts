import { basename, dirname, resolve, sep } from 'node:path';
import { openNodeFile } from '@/device/transfer/largeFiles.node';
import {
  collectEntries,
  givesExpiry,
  hasColumn,
  MANIFEST_NAME,
  openLists,
  readLists,
  withRole,
  type Column,
  type List,
  type OpenOrder,
} from '@/formats/lists';
import { labelOf } from '@/formats/lists/columnRoles';
import { localDate } from '@/model/calendar';
import { fold } from '@/model/fold';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import type { ByteSource } from '@/model/ports/transfer';
import { tools } from '../backupFile';
import { withProgress } from '../progress';
import { describeFailure, warn } from '../terminal';
import { filesBeside } from './filesBeside';
import { savedAt, type FoundFile } from './findFiles';
import type { GatherOptions } from './gather';
import type { Source } from './source';

export interface ListSource extends Source {
  /** Whether a file is part of this list or export, and so no document of its own. */
  claims(path: string): boolean;
}

/** The documents of a spreadsheet or an export, with the files that it names. */
export async function listFile(found: FoundFile, options: GatherOptions): Promise<ListSource> {
  const { path, named } = found;
  const claimed = new Set<string>();
  const beside = filesBeside(path, (each) => claimed.add(resolve(each)));

  let opened;
  try {
    opened = await openLists(tools, { name: path, ...bytesOf(found) }, beside);
  } catch (error) {
    if (named) throw new Error(`${path}: ${describeFailure(error)}`);
    return passedOver(path, error);
  }
  let { lists } = opened;
  for (const column of options.column ?? []) lists = withChosenColumn(lists, column, named);
  const isPaperless = basename(path) === MANIFEST_NAME;
  if (!lists.some(givesExpiry)) {
    // A bank statement that lies among scans must not become a thousand documents.
    if (!named && !isPaperless) {
      return passedOver(
        path,
        'It has no column of expiry dates. Name the file to pack it even so.',
      );
    }
    warn(`${path} has no column known as the expiry date. ${howToName('expiryDate', lists)}`);
  }
  if (!lists.some((list) => hasColumn(list, 'title'))) {
    throw new Error(`${path} has no column known as the title. ${howToName('title', lists)}`);
  }

  const { dateOrder } = options;
  const reading = await readLists(lists, { today: localDate(tools.clock.now()), dateOrder });
  if (reading.question && !dateOrder) throw new Error(askForOrder(reading.question));
  const destination = { categories: [], leadTimes: STANDARD_LEAD_TIMES, createdAt: savedAt(found) };
  const collected = await withProgress('Reading', (watch) =>
    collectEntries(tools, reading.entries, opened.companions, destination, watch),
  );
  // The rest of Paperless's folder is thumbnails and second copies.
  const folder = resolve(dirname(path)) + sep;
  return {
    ...collected,
    skipped: [...opened.skipped, ...reading.skipped, ...collected.skipped],
    claims: (each) => (isPaperless ? resolve(each).startsWith(folder) : claimed.has(resolve(each))),
  };
}

/** Opened for each read, since a zip's pages are read long after its index. */
function bytesOf({ path, sizeBytes }: FoundFile): ByteSource {
  return {
    size: sizeBytes,
    async readAt(offset, length) {
      if (sizeBytes === 0) return new Uint8Array();
      const file = await openNodeFile(path);
      return file.readAt(offset, length).finally(file.close);
    },
  };
}

function passedOver(name: string, reason: unknown): ListSource {
  const readPage = (): Promise<never> => Promise.reject(reason);
  return {
    documents: [],
    categories: [],
    skipped: [{ name, reason }],
    readPage,
    claims: () => false,
  };
}

function withChosenColumn(lists: List[], { name, role }: Column, mustExist: boolean): List[] {
  const key = (text: string): string => fold(labelOf(text.trim()));
  const placeIn = ({ columns }: List): number =>
    columns.findIndex((each) => key(each.name) === key(name));
  if (mustExist && lists.every((list) => placeIn(list) < 0)) {
    throw new Error(`There is no column "${name}". ${howToName(role, lists)}`);
  }
  return lists.map((list) => (placeIn(list) < 0 ? list : withRole(list, placeIn(list), role)));
}

function howToName(role: string, lists: List[]): string {
  const names = new Set(lists.flatMap(({ columns }) => columns.map(({ name }) => name)));
  return `Pass --column "NAME=${role}" with one of: ${[...names].join(', ')}.`;
}

function askForOrder({ name, row, column, value, readings }: OpenOrder): string {
  const dates = readings.map(({ date }) => date).join(' or ');
  return (
    `${name}, row ${row}: "${value}" in the column ${column} can be ${dates}, and the other ` +
    "dates don't settle which. Pass --date-order day-first or --date-order month-first."
  );
}
