import Papa from 'papaparse';
import { categoryWithId, type Category } from '@/model/category';
import type { DocumentFields } from '@/model/document';
import { createFileNamer, extensionOf, type FileNamer } from '@/model/fileName';
import { leadPeriods } from '@/model/leadTimes';
import type { Page } from '@/model/page';
import { mapInSlices } from '@/model/slices';
import { guardFormula, writeDetails, writePeriods } from './cells';
import type { VaultRecord, WithPages } from './vaultRecord';

export const INDEX_NAME = 'index.csv';

type ExportedPage = Pick<Page, 'id' | 'mime' | 'crop' | 'rotation' | 'password'>;

export interface ExportPlan<P> {
  /** Paths are `Category/Title.ext`, safe on every system and different on each. */
  files: { path: string; page: P }[];
  /** The text of `index.csv`. */
  index: string;
}

/** Lays documents out for `extract` and for the app's export in the clear. */
export async function planExport<P extends ExportedPage>(
  documents: readonly WithPages<P>[],
  categories: readonly Category[],
): Promise<ExportPlan<P>> {
  const files: ExportPlan<P>['files'] = [];
  const nameFolder = createFileNamer();
  nameFolder(INDEX_NAME);
  const folders = new Map<Category, { name: string; nameFile: FileNamer }>();

  const lines = await mapInSlices(documents, (document) => {
    const category = categoryWithId(categories, document.categoryId);
    const folder = folders.get(category) ?? {
      name: nameFolder(category.name),
      nameFile: createFileNamer(),
    };
    folders.set(category, folder);

    const place = (pages: P[], title: string): VaultRecord['pages'] =>
      pages.map((page, index) => {
        const { id, mime, crop, rotation, password } = page;
        const stem = pages.length > 1 ? `${title} ${index + 1}` : title;
        const file = `${folder.name}/${folder.nameFile(stem, extensionOf(mime))}`;
        files.push({ path: file, page });
        return { id, file, crop, rotation, password };
      });

    const { id, createdAt, updatedAt, pinned, snoozedUntil, archivedAt, dateUnchecked, sample } =
      document;
    const row = rowOf(document, category, {
      ...{ id, createdAt, updatedAt, pinned, snoozedUntil, archivedAt, dateUnchecked, sample },
      pages: place(document.pages, document.title),
      versions: document.versions?.map((version) => {
        const until = version.expiryDate ?? version.replacedAt.slice(0, 10);
        return { ...version, pages: place(version.pages, `${document.title} (until ${until})`) };
      }),
    });
    return formatCsvLine(row);
  });

  // Without the byte-order mark, Excel reads the file in the system's old code page.
  return { files, index: `\ufeff${formatCsvLine(HEADER)}${lines.join('')}` };
}

function formatCsvLine(cells: string[]): string {
  return `${Papa.unparse([cells])}\r\n`;
}

const HEADER = [
  'Title',
  'Category',
  'Expiry date',
  'Number',
  'Issuer',
  'Belongs to',
  'Notes',
  'Start date',
  'Term',
  'Notice period',
  'Renews itself',
  'Reminders',
  'Extra details',
  'Files',
  'Vault record',
];

function rowOf(fields: DocumentFields, category: Category, record: VaultRecord): string[] {
  return [
    fields.title,
    category.name,
    fields.expiryDate,
    fields.number,
    fields.issuer,
    fields.belongsTo,
    fields.notes,
    fields.startDate,
    fields.term && writePeriods([fields.term]),
    fields.noticePeriod && writePeriods([fields.noticePeriod]),
    fields.renewsItself ? 'yes' : undefined,
    writePeriods(leadPeriods(fields)),
    writeDetails(fields.details ?? []),
    record.pages.map((page) => page.file).join('\n'),
    JSON.stringify(record),
  ].map((cell) => guardFormula(cell ?? ''));
}
