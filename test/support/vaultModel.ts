import { addDays } from '@/model/calendar';
import { categoryNamed, categoryWithId } from '@/model/category';
import { addCategory, deleteCategory } from '@/vault/categories';
import { bringBack, deleteDocuments, eraseDocuments, setArchived } from '@/vault/documents';
import { readPageFile } from '@/vault/pageFiles';
import { remindersOf } from '@/vault/reminders/queries';
import { addDocument, editDocument, storeBytes } from './testVault';

// The model is plain data: `{categories, documents}`, with documents by title and pages as text.

const idOf = (vault, title) =>
  [...vault.snapshot.getState().byId.values()].find((each) => each.title === title).id;

async function storeAll(vault, texts) {
  const pages = [];
  for (const text of texts) pages.push(await storeBytes(vault, text));
  return pages;
}

/** A random command: the model as it should be afterwards, and how to run it on a vault. */
export function randomCommand(random, before) {
  const after = structuredClone(before);
  const word = () => `word-${random.between(0, 1e9)}`;
  const texts = Array.from({ length: random.between(0, 2) }, word);
  const expiryDate = addDays('2027-01-07', random.between(-5, 90));
  const category = random.pick(before.categories);
  const title = random.pick([...Object.keys(before.documents), undefined]);
  const document = after.documents[title];
  const onIt =
    (command, ...rest) =>
    (vault) =>
      command(vault, [idOf(vault, title)], ...rest);

  const anyTime = {
    add() {
      const title = word();
      const flags = { archived: false, deleted: false };
      after.documents[title] = { category, expiryDate, pages: texts, versions: [], ...flags };
      return async (vault) =>
        addDocument(vault, { title, category, expiryDate, pages: await storeAll(vault, texts) });
    },
    changeCategories() {
      if (category === 'Other') {
        after.categories.push(word());
        return (vault) => addCategory(vault, after.categories.at(-1));
      }
      after.categories = after.categories.filter((name) => name !== category);
      for (const each of Object.values(after.documents)) {
        if (each.category === category) each.category = 'Other';
      }
      return (vault) =>
        deleteCategory(vault, categoryNamed(vault.snapshot.getState().categories, category).id);
    },
  };
  const save = (versionId) => {
    Object.assign(document, { expiryDate, pages: texts, deleted: false });
    return async (vault) =>
      editDocument(vault, idOf(vault, title), {
        versionId,
        expiryDate,
        pages: await storeAll(vault, texts),
      });
  };
  const onDocument = {
    addAnother: anyTime.add,
    edit: () => save(undefined),
    renew() {
      document.versions.unshift(document.pages);
      document.archived = false;
      return save(word());
    },
    archive: () => onIt(setArchived, (document.archived = !document.archived)),
    delete: () => onIt((document.deleted = !document.deleted) ? deleteDocuments : bringBack),
    erase() {
      delete after.documents[title];
      return onIt(eraseDocuments);
    },
  };

  const crowded = document && Object.keys(before.documents).length > 6;
  const commands = crowded
    ? { erase: onDocument.erase }
    : { ...anyTime, ...(document && onDocument) };
  const name = random.pick(Object.keys(commands));
  return { name, run: commands[name](), after };
}

/** What the vault holds, in the model's shape, with every page read from its file. */
export async function modelOf(vault) {
  const { categories, byId } = vault.snapshot.getState();
  const read = (pages) =>
    Promise.all(pages.map(async (page) => Buffer.from(await readPageFile(vault, page)).toString()));
  const documents = {};
  for (const document of byId.values()) {
    const reminders = await remindersOf(vault, document.id);
    documents[document.title] = {
      category: categoryWithId(categories, document.categoryId).name,
      expiryDate: document.expiryDate,
      pages: await read(document.pages),
      versions: await Promise.all((document.versions ?? []).map(({ pages }) => read(pages))),
      archived: Boolean(document.archivedAt),
      deleted: Boolean(document.deletedAt),
      reminders: reminders.filter(({ state }) => state === 'scheduled').map(({ day }) => day),
    };
  }
  return { categories: categories.map(({ name }) => name).sort(), documents };
}

/** The model with the reminders that it calls for, ready to compare with `modelOf`. */
export function expected({ categories, documents }) {
  const entries = Object.entries(documents).map(([title, document]) => {
    const offsets = document.archived || document.deleted ? [] : [30, 7, 1];
    const days = offsets.map((offset) => addDays(document.expiryDate, -offset));
    return [title, { ...document, reminders: days.filter((day) => day > '2027-01-07') }];
  });
  return { categories: [...categories].sort(), documents: Object.fromEntries(entries) };
}
