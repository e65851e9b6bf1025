import type { Category } from '@/model/category';
import type { Draft } from '@/model/draft';
import { VaultError } from '@/model/errors';
import type { Database } from '@/model/ports/storage';
import type { Sealer } from './sealer';
import { forRows, type Statement } from './store';

/** The vault's small sealed records, by kind and id, each kind in the order of its making. */
export interface Items {
  category: Record<string, Category>;
  draft: Record<string, Draft>;
  value: Record<string, unknown>;
}

/** `null` removes an item. */
export type ItemChanges = { [Kind in keyof Items]?: Record<string, Items[Kind][string] | null> };

const ITEM_KINDS = ['category', 'draft', 'value'] as const;

export async function readItems(database: Database, sealer: Sealer): Promise<Items> {
  const rows = await database.all<{ kind: keyof Items; id: string; sealed: string }>(
    'SELECT * FROM items ORDER BY rowid',
  );
  const opened = await Promise.all(
    rows.map(({ kind, id, sealed }) => sealer.openValue(`${kind}/${id}`, sealed)),
  );
  // Damage does not strike every row. This is another vault's key, and must write nothing here.
  if (rows.length > 0 && opened.every((item) => item === undefined)) {
    throw new VaultError('key-missing');
  }

  const items: Items = { category: {}, draft: {}, value: {} };
  rows.forEach(({ kind, id }, index) => {
    if (opened[index] !== undefined) Object.assign(items[kind], { [id]: opened[index] });
  });
  return items;
}

export async function writeItems(sealer: Sealer, changes: ItemChanges): Promise<Statement[]> {
  const put: string[][] = [];
  const removed: string[][] = [];
  for (const kind of ITEM_KINDS) {
    for (const [id, item] of Object.entries(changes[kind] ?? {})) {
      if (item === null) removed.push([kind, id]);
      else put.push([kind, id, await sealer.sealValue(`${kind}/${id}`, item)]);
    }
  }
  return [
    ...forRows(
      'DELETE FROM items WHERE (kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
      removed,
    ),
    ...forRows(
      `INSERT INTO items SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
       ON CONFLICT (kind, id) DO UPDATE SET sealed = excluded.sealed`,
      put,
    ),
  ];
}

/** Whether anything was ever sealed here. If so, a new key must never be made. */
export async function holdsVault(database: Database): Promise<boolean> {
  const rows = await database.all('SELECT 1 FROM items UNION ALL SELECT 1 FROM documents LIMIT 1');
  return rows.length > 0;
}
