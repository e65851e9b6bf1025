import type { Role } from '@/formats/lists';
import type { ListErrorCode } from '@/model/errors/lists';

const role = {
  title: 'Title',
  expiryDate: 'Expiry date',
  category: 'Category',
  number: 'Number',
  issuer: 'Issuer',
  belongsTo: 'Belongs to',
  notes: 'Notes',
  startDate: 'Start date',
  term: 'Term',
  noticePeriod: 'Notice period',
  detail: 'Extra detail',
  ignore: 'Leave out',
  neverExpires: 'Never expires',
  renewsItself: 'Renews itself',
  archived: 'Archived',
  reminders: 'Reminders',
  files: 'Files',
  details: 'Extra details',
  record: 'Vault record',
} as const satisfies Record<Role, string>;

export const lists = {
  title: 'Import & export',
  intro: 'Bring what you already have',
  introText:
    'A spreadsheet (CSV, TSV or xlsx), an export from Paperless-ngx, Warracker or Homebox, or a zip exported here. You see a preview first.',
  choose: 'Import a list',
  otherFile: 'Choose another file',
  reading: 'Reading the list',
  preview: 'Preview',
  found_one: 'Found {{count, number}} document',
  found_other: 'Found {{count, number}} documents',
  noExpiry: 'No expiry',
  chooseTitle: 'Tap the column that holds the titles.',
  chooseExpiry: 'No column was taken as the expiry date. If there is one, tap it.',
  order: {
    title: 'Day or month first?',
    question: 'In the column {{column}}, {{value}} means:',
  },
  sheets: 'Sheets',
  columns: 'Columns',
  columnsHint: 'Tap to correct',
  role,
  skipped: "Can't be taken",
  place: '{{name}}, row {{row}}',
  showMore: 'Show more',
  import_one: 'Import {{count, number}} document',
  import_other: 'Import {{count, number}} documents',
  imported: 'List imported',
  needScans:
    'A document without a file is marked “Needs a scan”. Home can list those by themselves.',
  export: {
    title: 'Take everything with you',
    text: 'A zip with your original files in a folder for each category, and an index that any spreadsheet opens.',
    start: 'Export everything',
    question: 'Export without encryption?',
    warning:
      'Anyone who gets this zip can read every document, and the PDF passwords that the vault remembers. For safekeeping, create a backup instead.',
    confirm: 'Export',
    running: 'Exporting',
    made: '{{name}} is ready. Delete your copy when you no longer need it.',
    damaged_one: '{{count, number}} damaged item is missing from it. Check vault names it.',
    damaged_other: '{{count, number}} damaged items are missing from it. Check vault names them.',
  },
} as const;

export const listErrors: Record<ListErrorCode, string> = {
  'list-empty': 'This list has no rows below its header.',
  'list-encoding':
    "This file's text encoding is not UTF-8. Save it again as “CSV UTF-8” or as xlsx.",
  'list-quotes':
    'Row {{row}} has a quotation mark that is not closed where its cell ends. Correct it, then try again.',
  'list-too-large':
    'This list is too large. The limits are 100,000 rows, 500 columns, 5 million cells and 128 MB. Split it.',
  'list-other-spreadsheet':
    "Can't read this kind of spreadsheet. Save it as xlsx without a password, or as CSV.",
  'list-workbook-damaged': 'This workbook is damaged. Open it in a spreadsheet and save it again.',
  'list-unknown-zip': 'This zip holds neither an index.csv nor the manifest.json of Paperless-ngx.',
  'list-unknown-json': 'This is not a whole manifest from Paperless-ngx. Run its exporter again.',
  'list-is-backup': 'This is a backup. Import it under Backup & restore.',
  'list-is-page': 'This is a PDF or a photo, not a list. Add it as a document.',
  'list-no-titles': 'No column holds titles.',
  'list-sheet-hidden': 'This sheet is hidden.',
  'list-file-missing': "This file didn't come with the list, so its document needs a scan.",
  'row-above-header': 'It stands above the header.',
  'row-too-wide':
    'It has more cells than the header. Put quotation marks around any text that holds the separator.',
  'row-no-title': 'It has no title.',
  'row-total': 'It is a row of totals.',
  'row-remark': 'It looks like a heading or a note. If it is a document, fill in another cell.',
  'row-no-date': '“{{value}}” in the column {{column}} is not a date.',
  'row-no-term':
    '“{{value}}” in the column {{column}} is not a length of time, such as “24 months”.',
  'row-number-rounded':
    'A spreadsheet has rounded “{{value}}” in the column {{column}}. Import the xlsx, or format the column as text.',
  'row-invalid': "A value is past the vault's limits: {{problem}}",
  'row-record-damaged': 'Its “Vault record” was changed. Empty that cell to import the rest.',
  'row-in-trash': "It is in Paperless's trash.",
};
