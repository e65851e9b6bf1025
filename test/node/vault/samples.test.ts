import { expect, test } from 'vitest';
import { t } from '@/language';
import { deleteDocuments } from '@/vault/documents';
import { addSamples, removeSamples } from '@/vault/samples/samples';
import { addDocument, editDocument, openTestVault, testDevice } from '../../support/testVault';

test('removing the samples takes nothing that the owner added or edited', async () => {
  const device = testDevice();
  let vault = await openTestVault(device);
  await addSamples(vault, t('home.samples', { returnObjects: true }));
  const [passport, tenancy] = vault.snapshot.getState().documents;
  await editDocument(vault, passport.id, { title: 'My passport' });
  await deleteDocuments(vault, [tenancy.id]);
  await addDocument(vault, { title: 'Sample of my own' });

  vault = await openTestVault(device);
  await removeSamples(vault);

  const { documents, deleted } = vault.snapshot.getState();
  expect(documents.map(({ title }) => title)).toEqual(['Sample of my own', 'My passport']);
  expect(deleted).toEqual([]);
});
