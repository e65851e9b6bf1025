/** Documents are bundled by their row's number, this many to a bundle. Migration 1 relies on it. */
export const BUNDLE_SIZE = 128;

/** A vault's version is the number of these that it has been through. Never change a released one. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE items (kind TEXT NOT NULL, id TEXT NOT NULL, sealed TEXT NOT NULL, UNIQUE (kind, id));

  CREATE TABLE documents (n INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, sealed TEXT NOT NULL);

  CREATE TABLE bundles (id INTEGER PRIMARY KEY, sealed TEXT NOT NULL);
  CREATE TRIGGER document_added AFTER INSERT ON documents
    BEGIN DELETE FROM bundles WHERE id = new.n / ${BUNDLE_SIZE}; END;
  CREATE TRIGGER document_changed AFTER UPDATE ON documents
    BEGIN DELETE FROM bundles WHERE id = old.n / ${BUNDLE_SIZE}; END;
  CREATE TRIGGER document_erased AFTER DELETE ON documents
    BEGIN DELETE FROM bundles WHERE id = old.n / ${BUNDLE_SIZE}; END;

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    documentId TEXT NOT NULL,
    about TEXT NOT NULL,
    day TEXT NOT NULL,
    offsetDays INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'scheduled',
    notificationId TEXT,
    armedFor TEXT,
    seen INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX reminders_of_document ON reminders (documentId);
  CREATE INDEX reminders_by_day ON reminders (state, day);
  CREATE INDEX armed_reminders ON reminders (day) WHERE state = 'scheduled' AND armedFor IS NOT NULL;
  CREATE INDEX unseen_reminders ON reminders (day) WHERE state = 'fired' AND seen = 0;

  CREATE TABLE derived (
    filePath TEXT NOT NULL,
    kind TEXT NOT NULL,
    sealed TEXT NOT NULL,
    UNIQUE (kind, filePath)
  );
  `,
];
