import { localDate } from '@/model/calendar';
import type { Document } from '@/model/document';
import type { Database } from '@/model/ports/storage';
import { planReminders, reminderDays, type Reminder, type ReminderDay } from '@/model/reminders';
import { mapInSlices } from '@/model/slices';
import { forRows, transact, type Statement } from '../storage/store';
import type { OpenVault, VaultBase } from '../types';

type Row = ReminderDay & Pick<Reminder, 'id' | 'documentId'>;

const keyOf = ({ about, day, offsetDays }: ReminderDay): string => `${about} ${day} ${offsetDays}`;

function lacking<Item extends ReminderDay>(items: Item[], others: ReminderDay[]): Item[] {
  const keys = new Set(others.map(keyOf));
  return items.filter((item) => !keys.has(keyOf(item)));
}

async function rowsOf(database: Database, documents: Document[]): Promise<Map<string, Row[]>> {
  const byDocument = new Map(documents.map((document): [string, Row[]] => [document.id, []]));
  const rows = await database.all<Row>(
    `SELECT id, documentId, about, day, offsetDays FROM reminders
     WHERE documentId IN (SELECT value FROM json_each(?)) AND state != 'cancelled'`,
    [JSON.stringify([...byDocument.keys()])],
  );
  for (const row of rows) byDocument.get(row.documentId)?.push(row);
  return byDocument;
}

async function scheduleMissing(
  { device, settings }: VaultBase,
  documents: Document[],
  rows: Map<string, Row[]>,
): Promise<Statement[]> {
  const now = device.clock.now();
  const missing = await mapInSlices(documents, (document) =>
    lacking(
      planReminders(document, now, settings.getState().reminderHour),
      rows.get(document.id) ?? [],
    ).map((each) => [device.crypto.randomId(), document.id, each.about, each.day, each.offsetDays]),
  );
  return forRows(
    `INSERT INTO reminders (id, documentId, about, day, offsetDays)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    missing.flat(),
  );
}

/** Cancels the reminders that these documents no longer call for, and schedules the new ones. */
export async function replanReminders(
  vault: VaultBase,
  database: Database,
  documents: Document[],
): Promise<Statement[]> {
  if (documents.length === 0) return [];
  const today = localDate(vault.device.clock.now());
  const rows = await rowsOf(database, documents);
  const planned = documents.filter((document) => rows.get(document.id)?.length);
  const outdated = await mapInSlices(planned, (document) =>
    lacking(rows.get(document.id) ?? [], reminderDays(document, today)),
  );
  return [
    // Only a document's latest cancellations are kept, so that edits don't pile up rows.
    ...forRows(
      `DELETE FROM reminders INDEXED BY reminders_of_document
       WHERE documentId IN (SELECT value FROM json_each(?)) AND state = 'cancelled'`,
      outdated.flatMap(([first]) => first?.documentId ?? []),
    ),
    ...forRows(
      `UPDATE reminders SET state = 'cancelled', notificationId = NULL, armedFor = NULL
       WHERE id IN (SELECT value FROM json_each(?))`,
      outdated.flat().map((row) => row.id),
    ),
    ...(await scheduleMissing(vault, documents, rows)),
  ];
}

/** Comes after the documents' rows are written: one that is erased and put back keeps its own. */
export function eraseReminders(documentIds: string[]): Statement[] {
  return forRows(
    `DELETE FROM reminders WHERE documentId IN (SELECT value FROM json_each(?))
     AND NOT EXISTS (SELECT 1 FROM documents WHERE documents.id = documentId)`,
    documentIds,
  );
}

/** Keeps the coming terms of contracts that renew by themselves planned, as time passes. */
export async function extendRenewals(vault: OpenVault): Promise<void> {
  const renews = (document: Document): boolean => Boolean(document.renewsItself);
  if (!vault.snapshot.getState().documents.some(renews)) return;
  await vault.store.exclusive(async (database) => {
    const renewing = vault.snapshot.getState().documents.filter(renews);
    const statements = await scheduleMissing(vault, renewing, await rowsOf(database, renewing));
    await transact(database, statements);
    if (statements.length > 0) void vault.reminders.reconcile();
  });
}
