import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, sep } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addDays, localDate } from '@/model/calendar';
import { commandLineIn } from '../../support/commandLine';
import { makePdf } from '../../support/files';
import { outsideBackup, readFromOutside } from '../../support/outsideBackup';

const DAMAGED = "Can't open backup: wrong password or damaged file\n";

function folderWith(files) {
  const folder = mkdtempSync(join(tmpdir(), 'vault-cli-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const at = (path) => join(folder, path);
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(at(path)), { recursive: true });
    writeFileSync(at(path), content);
  }
  const listing = () =>
    readdirSync(folder, { recursive: true })
      .filter((path) => statSync(at(path)).isFile())
      .map((path) => path.replaceAll(sep, '/'))
      .sort();
  return {
    at,
    listing,
    run: commandLineIn(folder),
    runWith: (VAULT_PASSWORD) => commandLineIn(folder, { VAULT_PASSWORD }),
  };
}

test('a wrong call has status 2, and a failure status 1', () => {
  const { run, runWith } = folderWith({ b: outsideBackup([]) });
  expect(run('--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('extract') });
  expect(run('verfy', 'b')).toMatchObject({ status: 2, stdout: '' });
  expect(run('list', 'b', '--within', 'soon').status).toBe(2);
  expect(run('pack', 'b').status).toBe(2);
  expect(run('verify', 'gone')).toMatchObject({
    status: 1,
    stderr: 'gone: no such file or directory\n',
  });
  expect(runWith(undefined)('verify', 'b')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('VAULT_PASSWORD'),
  });
});

test('a wrong password or one changed byte fails each command, with nothing written', () => {
  const whole = outsideBackup([{ pages: ['first'] }, { pages: [Buffer.alloc(50_000)] }]);
  const { run, runWith, listing } = folderWith({
    whole,
    damaged: whole.with(30_000, whole[30_000] ^ 1),
  });
  const failure = { status: 1, stdout: '', stderr: DAMAGED };

  expect(run('verify', 'whole')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('2 documents · 2 pages'),
  });
  expect(runWith('tulip-42y')('verify', 'whole')).toMatchObject(failure);
  expect(run('list', 'damaged')).toMatchObject(failure);
  expect(run('extract', 'damaged', 'out')).toMatchObject(failure);
  expect(listing()).toEqual(['damaged', 'whole']);
});

test('list goes by expiry, and keeps a title from steering the terminal', () => {
  const inDays = (count) => addDays(localDate(new Date()), count);
  const title = 'Visa\u001b[2J\u009b\n\u202e';
  const { run } = folderWith({
    b: outsideBackup([
      { title },
      { title: 'Later', expiryDate: inDays(200) },
      {
        title: 'Soon',
        expiryDate: inDays(20),
        category: 'Insurance',
        number: '007',
        pages: ['a', 'b'],
      },
      { title: 'Past', expiryDate: inDays(-3) },
    ]),
  });

  const [json, table] = [run('list', 'b', '--json').stdout, run('list', 'b').stdout];
  expect(JSON.parse(json)).toMatchObject([
    { title: 'Past' },
    { title: 'Soon', category: 'Insurance', number: '007', issuer: null, notes: null, pages: 2 },
    { title: 'Later' },
    { title, expiryDate: null },
  ]);
  expect(table.trim().split('\n')).toHaveLength(5);
  expect(json + table).not.toMatch(/[\u001b\u009b\u202e]/);
  expect(JSON.parse(run('list', 'b', '--within', '30', '--json').stdout)).toHaveLength(2);
});

describe('extract', () => {
  test('keeps every document inside the folder, under names that Windows takes too', () => {
    const titles = ['Passport', 'PASSPORT', 'Passport.', '../../escape', 'C:\\con', 'NUL'];
    const documents = titles.map((title) => ({ title, category: '..', pages: [title] }));
    const change = ({ pages }, files) => (pages.at(-1).filePath = files[0][0] = '../../escape.pdf');
    const { run, at, listing } = folderWith({ b: outsideBackup(documents, { change }) });

    expect(run('extract', 'b', 'deep/out').status).toBe(0);

    const pages = listing().filter((path) => !['b', 'deep/out/index.csv'].includes(path));
    expect(pages.map((path) => readFileSync(at(path), 'utf8')).sort()).toEqual(titles.sort());
    expect(new Set(pages.map((path) => path.toLowerCase())).size).toBe(titles.length);
    for (const path of pages) expect(path).toMatch(/^deep\/out\/_\/(?!nul\.)[^/\\:]+\.pdf$/i);
  });

  test('overwrites nothing, and follows no link out of the folder', () => {
    const { run, at, listing } = folderWith({
      b: outsideBackup([{ title: 'Lease', pages: ['new'] }, { pages: ['new'] }]),
      'taken/Other/Passport.pdf': 'mine',
      'linked/note': '',
      'elsewhere/note': '',
    });
    symlinkSync(at('elsewhere'), at('linked/Other'), 'junction');
    const before = listing();

    expect(run('extract', 'b', 'taken')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('already exists'),
    });
    expect(run('extract', 'b', 'linked').status).toBe(1);

    expect(listing()).toEqual(before);
    expect(readFileSync(at('taken/Other/Passport.pdf'), 'utf8')).toBe('mine');
  });
});

describe('pack', () => {
  test('takes titles from files and categories from folders, and names what it skips', async () => {
    const [policy, lease] = [
      await makePdf({ lines: ['Policy'] }),
      await makePdf({ lines: ['Lease'] }),
    ];
    const { run, at } = folderWith({
      'in/insurance/Car.pdf': policy,
      'in/Flat/2026/Lease.jpg': lease,
      'in/Copy.pdf': lease,
      'in/notes.txt': 'Call the bank',
      'in/.DS_Store': 'clutter',
    });

    const { status, stderr } = run('pack', 'in', '--out', 'b', '--no-read');

    expect(status).toBe(0);
    expect(stderr).toMatch(/^Skipped in.notes\.txt: .+\n$/);
    const { records, pagesOf } = readFromOutside(at('b'));
    expect([...pagesOf('Car'), ...pagesOf('Lease')]).toEqual([
      Buffer.from(policy),
      Buffer.from(lease),
    ]);
    // The same ids again, so that a second merge adds nothing.
    expect(JSON.parse(run('pack', 'in', '--dry-run', '--json', '--no-read').stdout)).toMatchObject([
      { title: 'Copy', category: 'Other', pages: 1, id: records.documents[0].id },
      { title: 'Lease', category: 'Flat', id: records.documents[1].id },
      { title: 'Car', category: 'Insurance', id: records.documents[2].id },
    ]);
  });

  test('refuses a short password, a name that is taken and a folder without documents', async () => {
    const { run, runWith, at } = folderWith({
      'a.pdf': await makePdf({ lines: ['A'] }),
      taken: 'mine',
      'none/empty.pdf': '',
    });
    expect(runWith('tulip-4')('pack', 'a.pdf', '--out', 'b').stderr).toMatch('8 characters');
    expect(run('pack', 'a.pdf', '--out', 'taken').stderr).toMatch('already exists');
    expect(run('pack', 'none', '--out', 'b')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('no documents'),
    });
    expect([existsSync(at('b')), readFileSync(at('taken'), 'utf8')]).toEqual([false, 'mine']);
  });
});
