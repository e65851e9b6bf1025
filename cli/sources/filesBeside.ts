import { realpath } from 'node:fs/promises';
import { dirname, isAbsolute, join, relative, sep } from 'node:path';
import type { Companions } from '@/formats/lists';
import { asIncoming, findFiles } from './findFiles';

/** The files in and below a list's folder. A list can't name any other, not even through a link. */
export function filesBeside(list: string, onOpen: (path: string) => void): Companions {
  const folder = dirname(list);
  return {
    paths: async () => (await findFiles(folder)).map(({ path }) => relative(folder, path)),
    async open(name) {
      const path = join(folder, ...name.split('\\'));
      const real = await realpath(path).catch(() => undefined);
      const way = real && relative(await realpath(folder), real);
      if (!way || isAbsolute(way) || way.split(sep)[0] === '..') return undefined;
      const file = (await findFiles(path)).find(({ named }) => named);
      if (file) onOpen(path);
      return file && asIncoming(file);
    },
  };
}
