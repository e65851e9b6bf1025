import type { CalendarDate } from '@/model/calendar';
import { VaultError } from '@/model/errors';
import { PAGE_MIMES } from '@/model/fileType';
import type { IncomingFile } from '@/model/page';
import type { Encoding } from '@/model/ports/storage';
import { hintsFrom, namesOtherDate } from './columnRoles';
import {
  checkListLimit,
  type Column,
  type Companions,
  type OpenedLists,
  type Role,
  type Row,
} from './list';
import { matchColumns } from './matchColumns';

// Paperless-ngx's exporter writes the rows of its database in Django's JSON form. They become a
// list with a column for each custom field, so the owner can choose the expiry as in any other.

interface Stored {
  model: string;
  pk: number;
  fields: Record<string, unknown>;
  __exported_file_name__?: string;
  __exported_archive_name__?: string;
}

const OWN_COLUMNS: Column[] = [
  { name: 'Title', role: 'title' },
  { name: 'Document type', role: 'category' },
  { name: 'Correspondent', role: 'issuer' },
  { name: 'Notes', role: 'notes' },
  { name: 'File', role: 'files' },
  { name: 'Created', role: 'detail' },
  { name: 'Tags', role: 'detail' },
  { name: 'Archive serial number', role: 'detail' },
];

const VALUE_KINDS = [
  'date',
  'text',
  'long_text',
  'url',
  'int',
  'float',
  'monetary',
  'bool',
  'document_ids',
];

export async function readPaperless(
  encoding: Encoding,
  manifest: IncomingFile,
  companions: Companions,
  today: CalendarDate,
): Promise<OpenedLists> {
  const all = await readManifests(encoding, manifest, companions);
  const of = (model: string): Stored[] => all.filter((each) => each.model === `documents.${model}`);
  const namesOf = (model: string): ((pk: unknown) => unknown) => {
    const names = new Map<unknown, unknown>(of(model).map(({ pk, fields }) => [pk, fields.name]));
    return (pk) => names.get(pk);
  };
  const [typeName, senderName, tagName] = [
    namesOf('documenttype'),
    namesOf('correspondent'),
    namesOf('tag'),
  ];
  const [notes, values] = [byDocument(of('note')), byDocument(of('customfieldinstance'))];
  const [documents, customFields] = [of('document'), of('customfield')];
  checkListLimit('columns', customFields.length);
  checkListLimit('cells', documents.length * customFields.length);

  function rowOf(document: Stored): Row {
    const { pk, fields } = document;
    const cells = [
      fields.title || fields.original_filename || document.__exported_file_name__,
      typeName(fields.document_type),
      senderName(fields.correspondent),
      notes
        .get(pk)
        ?.map(({ note }) => textOf(note))
        .join('\n'),
      fileOf(document),
      textOf(fields.created).slice(0, 10),
      [fields.tags].flat().map(tagName),
      fields.archive_serial_number,
      ...customFields.map((field) =>
        valueOf(
          field,
          values.get(pk)?.find((each) => each.field === field.pk),
        ),
      ),
    ];
    return { number: pk, cells: cells.map(textOf) };
  }

  const rows = documents.filter(({ fields }) => !fields.deleted_at).map(rowOf);
  const columns = [...OWN_COLUMNS, ...customColumns(customFields, rows, today)];
  const reason = new VaultError('row-in-trash');
  return {
    lists: [{ name: manifest.name, rows, columns }],
    skipped: documents
      .filter(({ fields }) => fields.deleted_at)
      .map(({ fields }) => ({ name: textOf(fields.title), reason })),
    companions,
  };
}

async function readManifests(
  encoding: Encoding,
  main: IncomingFile,
  companions: Companions,
): Promise<Stored[]> {
  let totalBytes = 0;
  async function read(file: IncomingFile): Promise<Stored[]> {
    checkListLimit('markupBytes', (totalBytes += file.size));
    const text = encoding.decodeUtf8(await file.read());
    try {
      const stored = JSON.parse(text) as Stored[];
      if (stored.every(({ model, fields }) => model && fields)) return stored;
    } catch {
      // Refused below, like JSON of any other kind.
    }
    throw new VaultError('list-unknown-json');
  }

  const parts = [await read(main)];
  // With --split-manifest, each document has a manifest of its own.
  if (!parts[0]?.some(({ model }) => model === 'documents.document')) {
    for (const path of await companions.paths()) {
      const file = path.endsWith('-manifest.json') && (await companions.open(path));
      if (file) parts.push(await read(file));
    }
  }
  return parts.flat();
}

function byDocument(stored: Stored[]): Map<unknown, Stored['fields'][]> {
  const groups = new Map<unknown, Stored['fields'][]>();
  for (const { fields } of stored) {
    if (fields.deleted_at) continue;
    if (!groups.get(fields.document)?.push(fields)) groups.set(fields.document, [fields]);
  }
  return groups;
}

/** Of a TIFF, a mail or an office file, Paperless keeps a PDF too. */
function fileOf({
  fields,
  __exported_file_name__: original,
  __exported_archive_name__: pdf,
}: Stored): unknown {
  return PAGE_MIMES.includes(textOf(fields.mime_type)) ? original : (pdf ?? original);
}

function valueOf({ fields }: Stored, instance: Stored['fields'] = {}): unknown {
  const options = Object(fields.extra_data).select_options;
  const chosen = instance.value_select;
  // A choice was its position in the list before options had ids.
  const option =
    Array.isArray(options) && options.find((each, index) => (each?.id ?? index) === chosen);
  if (option) return option.label ?? option;
  return VALUE_KINDS.map((kind) => instance[`value_${kind}`]).find((value) => textOf(value));
}

function textOf(value: unknown): string {
  const parts = [value].flat().filter((part) => part !== undefined && typeof part !== 'object');
  return parts.join(', ');
}

/** Kinds of document differ in their fields, so each date that is named like an expiry is one. */
function customColumns(fields: Stored[], rows: Row[], today: CalendarDate): Column[] {
  const own = rows.map((row) => ({ ...row, cells: row.cells.slice(OWN_COLUMNS.length) }));
  const columns = matchColumns(
    fields.map((field) => textOf(field.fields.name)),
    own,
    today,
    ['title'],
  );
  const suggests = (wanted: Role) => (column: Column) =>
    hintsFrom(column.name).some(({ role }) => role === wanted);
  const dates = columns.filter((_, index) => fields[index]?.fields.data_type === 'date');
  const named = dates.filter(suggests('expiryDate'));
  const unknown = dates.filter(
    (date) => !suggests('startDate')(date) && !namesOtherDate(date.name),
  );
  const expiries = named.length === 0 && unknown.length === 1 ? unknown : named;
  return columns.map((column) =>
    expiries.includes(column) ? { ...column, role: 'expiryDate' } : column,
  );
}
