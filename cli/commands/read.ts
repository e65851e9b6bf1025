import { readFile, stat } from 'node:fs/promises';
import { readIncoming } from '@/model/pageFacts';
import type { Suggestions } from '@/model/suggestions';
import { tools } from '../backupFile';
import { withProgress } from '../progress';
import { suggestionsFor } from '../suggestions';
import { describeFailure, print, printJson, printTable, warn } from '../terminal';

interface Result extends Suggestions {
  file: string;
  error?: string;
}

/** A file that can't be read is named, and the others are still read. */
export async function run(files: string[], { json }: { json?: boolean }): Promise<void> {
  const results: Result[] = [];
  await withProgress('Reading', async ({ onProgress }) => {
    for (const file of files) {
      const read = await suggestionsAt(file).catch((error: unknown) => ({
        alternatives: [],
        error: describeFailure(error).replace(`${file}: `, ''),
      }));
      results.push({ file, ...read });
      onProgress?.(results.length, files.length);
    }
  });

  if (json) printJson(results.map(jsonRow));
  for (const result of results) {
    if (result.error) {
      warn(`${result.file}: ${result.error}`);
      process.exitCode = 1;
    } else if (!json) printResult(result);
  }
}

async function suggestionsAt(path: string): Promise<Suggestions> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Error('This is not a file. Name each PDF or photo.');
  const { bytes, facts } = await readIncoming(tools, {
    name: path,
    size: stats.size,
    read: async () => new Uint8Array(await readFile(path)),
  });
  return suggestionsFor(bytes, facts.mime);
}

function jsonRow({
  file,
  expiry,
  alternatives,
  number,
  issuer,
  category,
  title,
  belongsTo,
  error,
}: Result): object {
  return {
    file,
    expiryDate: expiry?.date ?? null,
    alternatives: alternatives.map(({ date }) => date),
    number: number ?? null,
    issuer: issuer ?? null,
    category: category ?? null,
    title: title ?? null,
    belongsTo: belongsTo ?? null,
    startDate: expiry?.startDate ?? null,
    term: expiry?.term ?? null,
    error: error ?? null,
  };
}

function printResult({ file, expiry, alternatives, ...fields }: Result): void {
  const choices = alternatives.map(({ date }) => date).join(' or ');
  const rows = Object.entries({
    Expires: expiry?.date ?? (choices ? `not sure: ${choices}` : 'no date found'),
    Title: fields.title,
    Category: fields.category,
    Number: fields.number,
    Issuer: fields.issuer,
    'Belongs to': fields.belongsTo,
  });
  print(file);
  printTable(rows.flatMap(([label, value]) => (value ? [['', label, value]] : [])));
}
