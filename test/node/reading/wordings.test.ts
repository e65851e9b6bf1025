import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { wordingsIn } from './typedSheet';

const FOLDER = 'test/node/reading/wordings';

describe.each(readdirSync(FOLDER))('%s', (file) => {
  for (const { name, expected, read } of wordingsIn(join(FOLDER, file))) {
    test(name, () => expect(read()).toEqual(expected));
  }
});
