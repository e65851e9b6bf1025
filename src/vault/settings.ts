import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';
import type { Statement } from './storage/store';
import type { VaultBase } from './types';

export async function loadSettings({ store, settings }: VaultBase): Promise<void> {
  const rows = await store.query<{ name: string; value: string }>(
    'SELECT * FROM settings WHERE json_valid(value)',
  );
  const stored = Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.value)]));
  settings.setState({ ...DEFAULT_SETTINGS, ...stored }, true);
}

/** Durable by the time that it resolves. `undefined` clears an optional setting. */
export async function updateSettings(
  { store, settings }: VaultBase,
  changes: Partial<Settings>,
): Promise<void> {
  await store.write(
    Object.entries(changes).map(([name, value]): Statement =>
      value === undefined
        ? ['DELETE FROM settings WHERE name = ?', [name]]
        : ['INSERT OR REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]],
    ),
  );
  settings.setState(changes);
}
