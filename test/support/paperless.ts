const stored = (model, pk, fields, more = {}) => ({
  model: `documents.${model}`,
  pk,
  fields,
  ...more,
});

export const tinyPdf = (text) => `%PDF-1.7\n${text}\n%%EOF\n`;

/** The rows of a manifest, as Paperless-ngx's exporter writes them, and the files that they name. */
export function paperlessExport() {
  const document = (pk, title, file, fields, more = {}) =>
    stored(
      'document',
      pk,
      {
        title,
        created: '2026-01-28',
        mime_type: 'application/pdf',
        correspondent: null,
        document_type: null,
        tags: [],
        deleted_at: null,
        ...fields,
      },
      { __exported_file_name__: file, ...more },
    );
  const empty = { value_text: null, value_bool: null, value_date: null, value_select: null };
  return {
    shared: [
      { model: 'auth.group', pk: 1, fields: { name: 'Family' } },
      stored('correspondent', 1, { name: 'Example Mutual' }),
      stored('documenttype', 1, { name: 'Insurance' }),
      stored('tag', 1, { name: 'car' }),
      stored('tag', 2, { name: 'yearly' }),
      stored('customfield', 1, { name: 'Purchase date', data_type: 'date' }),
      stored('customfield', 2, { name: 'Look again', data_type: 'date' }),
      stored('customfield', 3, { name: 'Policy number', data_type: 'string' }),
      stored('customfield', 4, {
        name: 'Cover',
        data_type: 'select',
        extra_data: { select_options: [{ id: 'k3', label: 'Full' }] },
      }),
    ],
    byDocument: [
      [
        document(
          7,
          'Car policy',
          'Police é.pdf',
          { correspondent: 1, document_type: 1, tags: [1, 2] },
          { __exported_archive_name__: 'Police é-archive.pdf' },
        ),
        stored('note', 1, { document: 7, note: 'Get quotes first' }),
        stored('customfieldinstance', 1, {
          ...empty,
          document: 7,
          field: 1,
          value_date: '2026-01-28',
        }),
        stored('customfieldinstance', 2, {
          ...empty,
          document: 7,
          field: 2,
          value_date: '2027-01-27',
        }),
        stored('customfieldinstance', 3, { ...empty, document: 7, field: 3, value_text: '0042' }),
        stored('customfieldinstance', 4, { ...empty, document: 7, field: 4, value_select: 'k3' }),
      ],
      [
        document(
          8,
          'Fax',
          'Fax.tif',
          { mime_type: 'image/tiff' },
          { __exported_archive_name__: 'Fax-archive.pdf' },
        ),
      ],
      [document(9, 'Outside', '../outside.pdf', {})],
      [document(10, 'Binned', 'Binned.pdf', { deleted_at: '2026-06-01T10:00:00Z' })],
    ],
    files: [
      ['Police é.pdf', tinyPdf('original')],
      ['Police é-archive.pdf', tinyPdf('a second copy')],
      ['Fax.tif', 'II*\0'],
      ['Fax-archive.pdf', tinyPdf('fax')],
      ['Binned.pdf', tinyPdf('binned')],
      ['metadata.json', '{"version":"2.18.0"}'],
    ],
  };
}

export function paperlessFiles({ shared, byDocument, files } = paperlessExport()) {
  return [...files, ['manifest.json', JSON.stringify([...shared, ...byDocument.flat()])]];
}
