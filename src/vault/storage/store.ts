import pLimit from 'p-limit';
import { VaultError } from '@/model/errors';
import type { Database, SqlValue, StoragePorts } from '@/model/ports/storage';
import { slicesOf } from '@/model/slices';
import { MIGRATIONS } from './migrations';

/** A function as `params` is called when the statement runs, which spreads its cost over tasks. */
export type Statement = [sql: string, params?: SqlValue[] | (() => SqlValue[])];

/**
 * The database behind the write queue. Reads wait in it too: on one connection they would
 * otherwise see the inside of another's transaction.
 */
export interface Store {
  /** Runs `work` with the connection to itself. The first use opens and migrates the database. */
  exclusive<Result>(work: (database: Database) => Promise<Result>): Promise<Result>;
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** One transaction. */
  write(statements: Statement[]): Promise<void>;
  /** Waits for queued work. Nothing opens the database again until `whileClosed` has finished. */
  close(whileClosed?: () => Promise<void>): Promise<void>;
}

export function createStore(device: Pick<StoragePorts, 'openDatabase'>): Store {
  const queue = pLimit(1);
  let connection: Database | undefined;

  const exclusive: Store['exclusive'] = (work) =>
    queue(async () => work((connection ??= await openMigrated(device))));

  return {
    exclusive,
    query: (sql, params) => exclusive((database) => database.all(sql, params)),
    write: (statements) => exclusive((database) => transact(database, statements)),
    close: (whileClosed) =>
      queue(async () => {
        const closing = connection;
        connection = undefined;
        await closing?.close();
        await whileClosed?.();
      }),
  };
}

/** Calls that arrive while one waits in the queue share its turn, and its result. */
export function sharingTurns<Item, Result>(
  store: Store,
  work: (database: Database, items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let waiting: { items: Item[]; result: Promise<Result> } | undefined;
  return (item) => {
    if (waiting?.items.push(item)) return waiting.result;
    const items = [item];
    function admitNoMore(): void {
      if (waiting?.items === items) waiting = undefined;
    }
    const turn = store.exclusive((database) => {
      admitNoMore();
      return work(database, items);
    });
    waiting = { items, result: turn.finally(admitNoMore) };
    return waiting.result;
  };
}

export async function transact(database: Database, statements: Statement[]): Promise<void> {
  if (statements.length === 0) return;
  await inTransaction(database, async () => {
    for (const [sql, params] of statements) {
      await database.run(sql, typeof params === 'function' ? params() : params);
    }
  });
}

const ROWS_TO_A_STATEMENT = 500;

/**
 * Hands many rows to SQL that reads them with `json_each(?)`. A call for each row would cost a
 * round trip to the database's thread.
 */
export function forRows(sql: string, rows: readonly unknown[]): Statement[] {
  return slicesOf(rows, ROWS_TO_A_STATEMENT).map((slice) => [sql, () => [JSON.stringify(slice)]]);
}

async function inTransaction(database: Database, work: () => Promise<void>): Promise<void> {
  try {
    await database.exec('BEGIN IMMEDIATE');
    await work();
    await database.exec('COMMIT');
  } catch (error) {
    // After a full disk or an I/O error SQLite may have rolled back already, and then refuses this.
    await database.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function openMigrated(device: Pick<StoragePorts, 'openDatabase'>): Promise<Database> {
  const database = await device.openDatabase();
  try {
    const [row] = await database.all<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new VaultError('vault-too-new');
    // Otherwise an erased row lingers in a free page, where the vault key would still open it.
    await database.exec('PRAGMA secure_delete = ON');
    for (const [index, script] of MIGRATIONS.entries()) {
      if (index < version) continue;
      await inTransaction(database, () =>
        database.exec(`${script}; PRAGMA user_version = ${index + 1}`),
      );
    }
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
