import { zipOf } from './outsideBackup';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const escaped = (text) => String(text).replace(/[<&"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/**
 * An xlsx of `{ name, rows, state, merged }` sheets. A cell is a text, a number, `{ value, format }`
 * with a pattern or a built-in format's number, or `{ xml, type }`.
 */
export function workbookOf(sheets, { date1904 = false } = {}) {
  const strings = [];
  const formats = [0];

  function cellXml(cell, column, row) {
    const start = `<c r="${String.fromCharCode(65 + column)}${row}"`;
    if (cell === undefined) return '';
    if (typeof cell === 'string') return `${start} t="s"><v>${strings.push(cell) - 1}</v></c>`;
    if (cell.xml) return `${start} t="${cell.type ?? 'n'}">${cell.xml}</c>`;
    const { value = cell, format = 0 } = cell;
    if (!formats.includes(format)) formats.push(format);
    return `${start} s="${formats.indexOf(format)}"><v>${value}</v></c>`;
  }

  const sheetParts = sheets.map(({ rows, merged }, index) => {
    const data = rows.map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, column, row + 1)).join('')}</row>`,
    );
    const merges = merged ? `<mergeCells><mergeCell ref="${merged}"/></mergeCells>` : '';
    return [
      'worksheet',
      `worksheets/sheet${index}.xml`,
      `<worksheet><sheetData>${data.join('')}</sheetData>${merges}</worksheet>`,
    ];
  });
  const idOf = (format, index) => (typeof format === 'number' ? format : 164 + index);
  const patterns = formats.map((format, index) =>
    typeof format === 'string'
      ? `<numFmt numFmtId="${idOf(format, index)}" formatCode="${escaped(format)}"/>`
      : '',
  );
  const styles = formats.map((format, index) => `<xf numFmtId="${idOf(format, index)}"/>`);
  const parts = [
    ...sheetParts,
    [
      'sharedStrings',
      'sharedStrings.xml',
      `<sst>${strings.map((text) => `<si><t>${escaped(text)}</t></si>`).join('')}</sst>`,
    ],
    [
      'styles',
      'styles.xml',
      `<styleSheet><numFmts>${patterns.join('')}</numFmts><cellStyleXfs><xf numFmtId="14"/></cellStyleXfs><cellXfs>${styles.join('')}</cellXfs></styleSheet>`,
    ],
  ];
  const tabs = sheets.map(
    ({ name = 'Sheet1', state = 'visible' }, index) =>
      `<sheet name="${name}" sheetId="${index + 1}" state="${state}" r:id="rId${index}"/>`,
  );
  const links = parts.map(
    ([type, path], index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
  );
  return zipOf(
    [
      [
        'xl/workbook.xml',
        `<workbook xmlns:r="${RELATIONS}"><workbookPr date1904="${date1904}"/><sheets>${tabs.join('')}</sheets></workbook>`,
      ],
      ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
      ...parts.map(([, path, xml]) => [`xl/${path}`, xml]),
    ],
    { deflate: true },
  );
}
