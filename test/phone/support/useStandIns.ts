import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Babel inlines this, except in the packages that jest leaves uncompiled.
Object.assign(process.env, { EXPO_OS: process.env.EXPO_OS });

// `standIns/NAME.ts` takes the place of the package NAME in every test.
const folder = join(__dirname, '..', 'standIns');
for (const file of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
  const name = /^(.+)\.tsx?$/.exec(file.replaceAll('\\', '/'))?.[1];
  if (name) jest.doMock(name, () => jest.requireActual(join(folder, file)));
}

afterAll(() => jest.requireActual('./disk').disk.remove());
