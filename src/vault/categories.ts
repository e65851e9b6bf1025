import { categoryKey, categoryWithId, otherCategory, type Category } from '@/model/category';
import type { LeadTimes } from '@/model/document';
import { VaultError } from '@/model/errors';
import { categoryNameSchema } from '@/model/schemas';
import { nowOrAfter } from './documents';
import type { OpenVault } from './types';

/** Returns the new category's id. */
export async function addCategory(vault: OpenVault, name: string): Promise<string> {
  const id = vault.device.crypto.randomId();
  await vault.commit(({ categories }) => ({
    categories: { [id]: { id, name: freeName(vault, categories, name), isSystem: false } },
  }));
  return id;
}

export function renameCategory(vault: OpenVault, id: string, name: string): Promise<void> {
  return vault.commit(({ categories }) => {
    const category = unprotected(categories, id);
    const others = categories.filter((other) => other !== category);
    return { categories: { [id]: { ...category, name: freeName(vault, others, name) } } };
  });
}

/** Its documents move to Other, deleted ones too, since they may be brought back. */
export function deleteCategory(vault: OpenVault, id: string): Promise<void> {
  return vault.commit(({ categories, byId }) => {
    const categoryId = otherCategory(categories).id;
    return {
      categories: { [unprotected(categories, id).id]: null },
      documents: [...byId.values()]
        .filter((document) => document.categoryId === id)
        .map((document) => ({
          ...document,
          categoryId,
          updatedAt: nowOrAfter(vault, document.updatedAt),
        })),
    };
  });
}

/** `undefined` goes back to the vault's defaults. */
export function setCategoryLeadTimes(
  vault: OpenVault,
  id: string,
  leadTimes: LeadTimes | undefined,
): Promise<void> {
  return vault.commit(({ categories }) => {
    const category = categories.find((each) => each.id === id);
    return category ? { categories: { [id]: { ...category, leadTimes } } } : {};
  });
}

function unprotected(categories: readonly Category[], id: string): Category {
  const category = categoryWithId(categories, id);
  if (category.isSystem) throw new VaultError('category-protected');
  return category;
}

function freeName({ words }: OpenVault, others: readonly Category[], typed: string): string {
  const result = categoryNameSchema.validate(typed);
  if (result.error) throw new VaultError('category-name-invalid');
  const name = result.value;
  // A default category is taken under its translated name as well.
  const taken = others.flatMap((other) => [other.name, words.category(other)]).map(categoryKey);
  if (taken.includes(categoryKey(name))) throw new VaultError('category-name-taken', { name });
  return name;
}
