import type { Bytes } from '@/model/bytes';
import { concatBytesInSlices } from '@/model/concatBytesInSlices';
import type { Encoding } from '@/model/ports/storage';
import { mapInSlices, pause } from '@/model/slices';
import { parseJson } from './damage';
import { LINE_FEED } from './header';

// records.json is ordinary JSON. It is written with each list's records on lines of their own, so
// that it can be parsed a slice at a time: in one piece, 10,000 documents would hold the screen.

export const RECORDS_PATH = 'records.json';

const LINES_TO_A_SLICE = 500;

export async function encodeRecords(encoding: Encoding, records: object): Promise<Bytes> {
  const pieces: Bytes[] = [];
  const write = (text: string): number => pieces.push(encoding.encodeUtf8(text));
  for (const [name, value] of Object.entries(records)) {
    if (value === undefined) continue;
    write(`${pieces.length === 0 ? '{' : ','}\n"${name}":`);
    if (!Array.isArray(value)) {
      write(JSON.stringify(value));
      continue;
    }
    const lines = await mapInSlices(value, (each) => JSON.stringify(each), LINES_TO_A_SLICE);
    write('[');
    for (let start = 0; start < lines.length; start += LINES_TO_A_SLICE) {
      write(`${start > 0 ? ',' : ''}\n${lines.slice(start, start + LINES_TO_A_SLICE).join(',\n')}`);
      if (start > 0) await pause();
    }
    write('\n]');
  }
  write('\n}\n');
  return concatBytesInSlices(pieces);
}

export function decodeRecords(encoding: Encoding, bytes: Bytes): Promise<unknown> {
  // Another program may lay its JSON out in any way.
  return decodeByLines(encoding, bytes).catch(() => parseJson(encoding.decodeUtf8(bytes)));
}

async function decodeByLines(encoding: Encoding, bytes: Bytes): Promise<unknown> {
  let offset = 0;
  function nextLine(): string {
    const end = bytes.indexOf(LINE_FEED, offset);
    if (end < 0) throw new SyntaxError();
    const line = encoding.decodeUtf8(bytes.subarray(offset, end));
    offset = end + 1;
    return line.endsWith(',') ? line.slice(0, -1) : line;
  }

  async function nextList(): Promise<unknown[]> {
    const list: unknown[] = [];
    for (let line = nextLine(); line !== ']'; line = nextLine()) {
      if (list.push(JSON.parse(line)) % LINES_TO_A_SLICE === 0) await pause();
    }
    return list;
  }

  const members: [string, unknown][] = [];
  if (nextLine() !== '{') throw new SyntaxError();
  for (let line = nextLine(); line !== '}'; line = nextLine()) {
    const listName = /^"(\w+)":\[$/.exec(line)?.[1];
    if (listName) members.push([listName, await nextList()]);
    else members.push(...Object.entries<unknown>(JSON.parse(`{${line}}`)));
  }
  if (offset < bytes.length) throw new SyntaxError();
  return Object.fromEntries(members);
}
