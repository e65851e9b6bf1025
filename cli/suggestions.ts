import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { nodeEngine } from '@/device/engine/node';
import type { Bytes } from '@/model/bytes';
import { localDate } from '@/model/calendar';
import type { Suggestions } from '@/model/suggestions';
import { readDocument } from '@/reading';

// The browser app's own copy of the models, seen from dist/cli.
const engine = nodeEngine(fileURLToPath(new URL('../web/engine', import.meta.url)));

/** What the app would suggest for one PDF or photo. Throws where it is locked or damaged. */
export function suggestionsFor(bytes: Bytes, mime: string): Promise<Suggestions> {
  const source = { key: randomUUID(), mime, read: async (): Promise<Bytes> => bytes };
  return readDocument(engine, [source], { today: localDate(new Date()) });
}
