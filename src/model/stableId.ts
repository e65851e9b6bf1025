import type { StoragePorts } from './ports/storage';

/** A version 8 UUID that follows from the text, so that importing a thing again adds nothing. */
export async function stableId(
  { crypto, encoding }: Pick<StoragePorts, 'crypto' | 'encoding'>,
  text: string,
): Promise<string> {
  const hash = await crypto.sha256(encoding.encodeUtf8(text));
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** As `stableId`, but each repeat of a text gets an id of its own. */
export function stableIds(
  tools: Parameters<typeof stableId>[0],
): (text: string) => Promise<string> {
  const repeats = new Map<string, number>();
  return (text) => {
    const repeat = repeats.get(text) ?? 0;
    repeats.set(text, repeat + 1);
    return stableId(tools, `${repeat} ${text}`);
  };
}
