import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { commandLineIn } from '../../support/commandLine';
import { paperlessFiles, tinyPdf } from '../../support/paperless';

function folderWith(files) {
  const folder = mkdtempSync(join(tmpdir(), 'vault-pack-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [path, content] of files) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  const run = commandLineIn(folder);
  function preview(...args) {
    const { stdout, stderr, status } = run('pack', ...args, '--dry-run', '--json', '--no-read');
    return { status, stderr, documents: stdout && JSON.parse(stdout) };
  }
  return { run, preview };
}

test('what a list leaves open is settled by the option that the message names', () => {
  const { preview } = folderWith([['list.CSV', 'Title,Whenever\nPermit,03/04/2028']]);
  expect(preview('list.CSV').stderr).toContain(
    '--column "NAME=expiryDate" with one of: Title, Whenever',
  );
  const named = ['list.CSV', '--column', 'whenever=expiryDate'];
  expect(preview(...named)).toMatchObject({
    status: 1,
    documents: '',
    stderr: expect.stringMatching(/row 2: "03\/04\/2028".*--date-order/),
  });
  expect(preview(...named, '--date-order', 'day-first').documents).toMatchObject([
    { title: 'Permit', expiryDate: '2028-04-03', pages: 0 },
  ]);
});

test("a folder's exports, lists and scans each give their documents once", () => {
  const { preview } = folderWith([
    ...paperlessFiles().map(([path, content]) => [`all/paperless/${path}`, content]),
    ['all/outside.pdf', tinyPdf('outside')],
    ['all/list.csv', 'Title,Expires,File\nLease,2028-01-31,scans\\0001.pdf'],
    ['all/scans/0001.pdf', tinyPdf('lease')],
    ['all/statement.csv', 'Date,Description,Amount\n2026-12-01,Coffee,3.20'],
  ]);
  const { documents, stderr } = preview('all');
  expect(documents.map(({ title, pages }) => `${title} ${pages}`)).toEqual([
    'Car policy 1',
    'Fax 1',
    'Outside 0',
    'Lease 1',
    'outside 1',
  ]);
  expect(stderr).toMatch(/statement.csv: It has no column of expiry dates/);
});

test('what extract writes packs again to the same documents, whose dates calendar prints', () => {
  const { run, preview } = folderWith(
    paperlessFiles().map(([path, content]) => [`in/${path}`, content]),
  );
  run('pack', 'in', '--out', 'a.vaultbackup');
  run('extract', 'a.vaultbackup', 'out');
  expect(preview('out')).toEqual({ status: 0, stderr: '', documents: preview('in').documents });
  expect(run('calendar', 'a.vaultbackup').stdout).toMatch(
    /^BEGIN:VCALENDAR[^]*DTSTART;VALUE=DATE:20270127/,
  );
});
