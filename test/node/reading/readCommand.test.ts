import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { commandLineIn } from '../../support/commandLine';
import { makePdf, makePhoto } from '../../support/files';

const folder = await mkdtemp(join(tmpdir(), 'read-'));
const vault = commandLineIn(folder);
const files = {
  'policy.jpg': await makePhoto(),
  'open.pdf': await makePdf({
    lines: ['Membership card', 'Member no. 7712', 'Expires 03/04/2030'],
  }),
  'locked.pdf': await makePdf({ password: 'tulip' }),
};
for (const [name, bytes] of Object.entries(files)) await writeFile(join(folder, name), bytes);
afterAll(() => rm(folder, { recursive: true }));

test('read --json gives a row for each file in order, and names those that it could not read', () => {
  const { status, stdout, stderr } = vault(
    'read',
    'locked.pdf',
    'policy.jpg',
    'gone.pdf',
    'open.pdf',
    '--json',
  );
  expect(JSON.parse(stdout)).toMatchObject([
    { file: 'locked.pdf', expiryDate: null, alternatives: [], title: null },
    {
      file: 'policy.jpg',
      expiryDate: '2031-03-14',
      category: 'Insurance',
      number: null,
      error: null,
    },
    { file: 'gone.pdf', expiryDate: null },
    {
      file: 'open.pdf',
      expiryDate: null,
      alternatives: ['2030-04-03', '2030-03-04'],
      number: '7712',
    },
  ]);
  expect(stderr).toBe(
    'locked.pdf: This PDF needs its password.\ngone.pdf: no such file or directory\n',
  );
  expect(status).toBe(1);
});

test('read says when it is not sure', () => {
  const { status, stdout } = vault('read', 'open.pdf');
  expect(stdout).toMatch(/^open.pdf\n +Expires +not sure: 2030-04-03 or 2030-03-04\n/);
  expect(status).toBe(0);
});
