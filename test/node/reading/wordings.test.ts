import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { suggestFrom } from './typedSheet';

const FOLDER = 'test/node/reading/wordings';

// Each sheet starts with "== name ; expiry ; category ; number", where "-" is none and "?" is any.
describe.each(readdirSync(FOLDER))('%s', (file) => {
  const sheets = readFileSync(join(FOLDER, file), 'utf8').split(/^== /m).slice(1);
  for (const sheet of sheets) {
    const [heading = '', ...lines] = sheet.split('\n');
    const [name = '', ...expected] = heading.split(' ; ');
    test(name, () => {
      const { expiry, category, number } = suggestFrom(lines.join('\n'));
      const found = [expiry?.date, category, number].map((value, at) =>
        expected[at] === '?' ? '?' : (value ?? '-'),
      );
      expect(found.join(' ; ')).toBe(expected.join(' ; '));
    });
  }
});
