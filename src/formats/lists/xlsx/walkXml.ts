import { Parser } from 'saxen';
import { pauseIfDue } from '@/model/slices';

/** Gives an attribute by its name without a prefix, and nothing where it is absent. */
export type Attributes = (name: string) => string | undefined;

/** By each element's name, without a prefix. */
export interface Visitors {
  open?: Record<string, (attribute: Attributes) => unknown>;
  /** With the text since the last tag. */
  close?: Record<string, (text: string) => unknown>;
}

const CHARACTERS_AT_ONCE = 64 * 1024;

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Never builds a tree, which for a long sheet would take many times its size. */
export async function walkXml(xml: string, visitors: Visitors): Promise<void> {
  const open = new Map(Object.entries(visitors.open ?? {}));
  const close = new Map(Object.entries(visitors.close ?? {}));
  let text = '';
  const parser = new Parser()
    .on('openTag', (name, attributes, decode) => {
      text = '';
      open.get(withoutPrefix(name))?.((wanted) => {
        const all = attributes() || {};
        for (const key in all) if (withoutPrefix(key) === wanted) return decode(all[key] ?? '');
        return undefined;
      });
    })
    .on('text', (part, decode) => (text += decode(part)))
    .on('cdata', (part) => (text += part))
    .on('closeTag', (name) => close.get(withoutPrefix(name))?.(text));
  for (let start = 0; start < xml.length; start += CHARACTERS_AT_ONCE) {
    parser.write(xml.slice(start, start + CHARACTERS_AT_ONCE));
    await pauseIfDue();
  }
  parser.end();
}
