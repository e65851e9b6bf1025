import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { everyPage } from '@/model/document';
import { defaultLeadTimes } from '@/vault/defaultLeadTimes';
import { readPageFile } from '@/vault/pageFiles';
import { nextReminders } from '@/vault/reminders/queries';
import { searchPages } from '@/vault/search/pages';
import { startUpkeep } from '@/vault/upkeep';
import { documentsIn, importBytes } from '../../support/backups';
import { openTestVault, startApp, testDevice } from '../../support/testVault';

// What version 1 wrote. Every later release must open these files, so they never change.
const FROZEN = 'test/fixtures/released/1';
const frozenJson = (name) => JSON.parse(readFileSync(`${FROZEN}/${name}`, 'utf8'));

async function expectWhole(vault) {
  await startUpkeep(vault);
  const snapshot = vault.snapshot.getState();
  expect(await documentsIn(vault)).toMatchObject(frozenJson('documents.json'));
  for (const page of [...snapshot.byId.values(), ...Object.values(snapshot.drafts)].flatMap(
    everyPage,
  )) {
    expect(
      createHash('sha256')
        .update(await readPageFile(vault, page))
        .digest('hex'),
    ).toBe(page.sha256);
  }
  expect(snapshot.categories.find(({ name }) => name === 'Дом').leadTimes).toEqual({
    reminderOffsets: [14],
    reminderMonths: [3],
  });
  expect(defaultLeadTimes.read(snapshot)).toEqual({ reminderOffsets: [30, 0] });
  expect(await nextReminders(vault, 2)).toMatchObject([
    { about: 'snooze', day: '2027-01-14' },
    { about: 'act-by', day: '2027-05-01' },
  ]);
  expect(await searchPages(vault, 'balcony')).toHaveLength(1);
}

test('a backup of version 1 restores whole', async () => {
  const vault = await openTestVault();
  await importBytes(vault, readFileSync(`${FROZEN}/backup.vaultbackup`), 'replace', 'tulip-42x');
  await expectWhole(vault);
});

test('a vault of version 1 opens whole with its PIN', async () => {
  const device = testDevice();
  cpSync(`${FROZEN}/vault`, device.folder, { recursive: true });
  for (const entry of Object.entries(frozenJson('secure-store.json')))
    device.keychain.set(...entry);
  const app = await startApp(device);
  expect(app.state.getState().status).toBe('locked');

  await app.unlock('4821');
  const vault = app.state.getState().open;
  await expectWhole(vault);
  expect(vault.snapshot.getState()).toMatchObject({
    deleted: [{ title: 'Receipt' }],
    drafts: { new: { values: { title: 'Half typed' } } },
  });
  expect(vault.settings.getState()).toMatchObject({ adConsent: 'denied', reminderHour: 8 });
});
