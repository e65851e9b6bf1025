import { addDays, type CalendarDate } from '@/model/calendar';
import type { Particulars } from './particulars';
import type { Pen } from './pen';
import { PHRASES } from './phrasebook';

export type Field = [label: string, value: string];

const ADDRESSES: Record<string, string> = {
  'en-GB': '1 Example Road, Leeds LS1 4AB',
  'en-US': '100 Example Street, Dayton, OH 45402',
};

/** A sender, a heading and a footer with a date of its own. */
export function letterhead(
  pen: Pen,
  { company, locale, random, say, spell, start }: Particulars,
  heading: string,
): void {
  const onBand = random.chance(0.4);
  if (onBand) pen.fill(0, 95, 595, 42, `hsl(${random.between(0, 359)}, 50%, 28%)`);
  pen.write(company, 55, 58, { size: 14, face: 'Bold' });
  pen.write(ADDRESSES[locale] ?? 'www.example.org', 55, 74, { size: 9 });
  pen.write(heading, 55, 123, { size: 19, face: 'Bold', colour: onBand ? 'white' : undefined });
  pen.write(`${say(PHRASES.printed)} ${spell(addDays(start, random.between(1, 40)))}`, 55, 805, {
    size: 8,
  });
}

/** Sets fields out after their labels, in two columns, or under headings. Gives the next free height. */
export function fieldList(pen: Pen, { random }: Particulars, fields: Field[], top: number): number {
  const arrangement = random.pick(['inline', 'columns', 'grid']);
  fields.forEach(([label, value], at) => {
    if (arrangement === 'inline') return pen.write(`${label}: ${value}`, 55, top + at * 22);
    const [x, y] =
      arrangement === 'grid' ? [55 + (at % 2) * 220, top + (at >> 1) * 42] : [55, top + at * 22];
    pen.write(label, x, y, { face: 'Bold', size: 9.5 });
    if (arrangement === 'grid') return pen.write(value, x, y + 15);
    pen.write(value, 240, y);
    pen.fill(55, y + 7, 485, 0.5, '#999');
  });
  return top + fields.length * 22 + 35;
}

export function smallPrint(pen: Pen, { say }: Particulars, top: number): number {
  return pen.paragraph(`${say(PHRASES.smallPrint)} `.repeat(3).trim(), 55, top, 485);
}

export function cardField(pen: Pen, [label, value]: Field, x: number, y: number): void {
  pen.write(label, x, y, { size: 5.5, colour: '#27406b' });
  pen.write(value.toUpperCase(), x, y + 10, { size: 8.5, face: 'Bold' });
}

export function portrait(pen: Pen, x: number, y: number): void {
  pen.fill(x, y, 58, 74, '#b9bec7');
  pen.fill(x + 17, y + 12, 24, 30, '#6b5a50');
  pen.fill(x + 6, y + 48, 46, 26, '#333a48');
}

/** The field followed by its ICAO 9303 check digit. */
export function withCheck(field: string): string {
  const values = [...field].map((character) => (character === '<' ? 0 : parseInt(character, 36)));
  return field + (values.reduce((sum, value, at) => sum + value * Number('731'[at % 3]), 0) % 10);
}

export function zoneDates(born: CalendarDate, expiry: CalendarDate): string {
  return [born, expiry].map((date) => withCheck(date.slice(2).replaceAll('-', ''))).join('F');
}

export function machineZone(
  pen: Pen,
  lines: string[],
  length: number,
  width: number,
  top: number,
): void {
  const pitch = (width - 24) / length;
  lines.forEach((line, row) => {
    [...line.toUpperCase().padEnd(length, '<')].forEach((character, at) => {
      pen.write(character, 12 + (at + 0.5) * pitch, top + row * pitch * 2, {
        size: pitch * 1.25,
        face: 'Sans',
        align: 'center',
      });
    });
  });
}
