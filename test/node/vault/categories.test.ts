import { expect, test } from 'vitest';
import { otherCategory } from '@/model/category';
import { addCategory, deleteCategory, renameCategory } from '@/vault/categories';
import { deleteDocuments } from '@/vault/documents';
import { addDocument, documentIn, openTestVault } from '../../support/testVault';

const names = (vault) => vault.snapshot.getState().categories.map(({ name }) => name);

test('categories keep their order across a restart, with Other last', async () => {
  const vault = await openTestVault();
  const [identity, vehicle] = vault.snapshot.getState().categories;
  await addCategory(vault, ' Bank ');
  await renameCategory(vault, identity.id, 'ID');
  await deleteCategory(vault, vehicle.id);
  const expected = 'ID Insurance Warranty Contracts Finance Work Bank Other'.split(' ');
  expect(names(vault)).toEqual(expected);
  expect(names(await openTestVault(vault.device))).toEqual(expected);
});

test.each([
  ['CAFÉ', 'category-name-taken'],
  [' cafe\u0301 ', 'category-name-taken'],
  ['other', 'category-name-taken'],
  ['  ', 'category-name-invalid'],
  ['a'.repeat(41), 'category-name-invalid'],
])('beside Café, "%s" is refused', async (name, code) => {
  const vault = await openTestVault();
  await addCategory(vault, 'Café');
  await expect(addCategory(vault, name)).rejects.toMatchObject({ code });
});

test("deleting a category moves its documents to Other, which can't be changed", async () => {
  const vault = await openTestVault();
  const other = otherCategory(vault.snapshot.getState().categories).id;
  const bank = await addCategory(vault, 'Bank');
  const listed = await addDocument(vault, { category: 'Bank' });
  const deleted = await addDocument(vault, { category: 'Bank' });
  await deleteDocuments(vault, [deleted.id]);
  await deleteCategory(vault, bank);

  expect(documentIn(vault, listed.id).categoryId).toBe(other);
  expect(documentIn(vault, deleted.id).categoryId).toBe(other);
  const refusal = { code: 'category-protected' };
  await expect(deleteCategory(vault, other)).rejects.toMatchObject(refusal);
  await expect(renameCategory(vault, other, 'Misc')).rejects.toMatchObject(refusal);
});
