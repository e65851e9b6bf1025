import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { createFileNamer, extensionOf, safeFileName } from '@/model/fileName';

test.each([
  ['Car insurance', 'Car insurance.pdf'],
  ['Паспорт Ивана', 'Паспорт Ивана.pdf'],
  ['Lease 2026/27', 'Lease 2026-27.pdf'],
  ['What? "Why" <not>*', 'What Why not.pdf'],
  ['../../etc/passwd', '-..-etc-passwd.pdf'],
  ['C:\\Windows', 'C--Windows.pdf'],
  ['..', '_.pdf'],
  ['.hidden', 'hidden.pdf'],
  ['Acme Ltd. ', 'Acme Ltd.pdf'],
  ['con', '_con.pdf'],
  ['NUL .tar', '_NUL .tar.pdf'],
  ['LPT¹', '_LPT¹.pdf'],
  ['Contract', 'Contract.pdf'],
  ['two\r\nlines\u0000\u001b', 'two lines.pdf'],
  ['invoice\u202egpj.exe', 'invoicegpj.exe.pdf'],
  ['half \ud83d', 'half.pdf'],
  ['Cafe\u0301', 'Café.pdf'],
  ['🛂'.repeat(120), `${'🛂'.repeat(50)}.pdf`],
])('the title %j leaves as %j', (title, name) => {
  expect(safeFileName(title, 'pdf')).toBe(name);
});

test('equal names all survive, whatever their case or Unicode form', () => {
  const name = createFileNamer();
  const titles = ['Café', 'CAFÉ', 'Café (3)', 'Cafe\u0301', 'café (2)', 'Straße', 'STRASSE'];
  expect(titles.map((title) => name(title, 'jpg'))).toEqual([
    'Café.jpg',
    'CAFÉ (2).jpg',
    'Café (3).jpg',
    'Café (4).jpg',
    'café (2) (2).jpg',
    'Straße.jpg',
    'STRASSE (2).jpg',
  ]);
  expect(name('Café', 'pdf')).toBe('Café.pdf');
  expect(name('Café')).toBe('Café');
});

test('any titles become as many files, all inside their folder', () => {
  const folder = mkdtempSync(join(tmpdir(), 'file-names-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const awkward = fc.constantFrom('.', '..', '/', '\\', ' ', 'aux', 'É', 'e\u0301', '\u202e', '界');
  const title = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
    fc.string({ unit: awkward, maxLength: 4 }),
  );
  const name = createFileNamer();

  for (const each of fc.sample(title, { seed: 1, numRuns: 500 })) {
    const fileName = name(each.replace(/\p{Cn}/gu, ''), 'heic');
    expect(fileName).not.toMatch(/[<>:"/\\|?*\p{Cc}\p{Cf}]|^[. ]|^aux *\./u);
    writeFileSync(join(folder, fileName), '', { flag: 'wx' });
  }

  expect(readdirSync(folder)).toHaveLength(500);
});

test('a media type from a backup cannot steer the extension', () => {
  const types = ['image/jpeg', 'image/heic', 'application/pdf', 'image/../../x', 'constructor'];
  expect(types.map(extensionOf)).toEqual(['jpg', 'heic', 'pdf', 'bin', 'bin']);
  expect(extensionOf('image/exe')).toBe('bin');
});
