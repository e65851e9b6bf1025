import { addDays, addPeriod } from '@/model/calendar';
import { A4, CARD, type Layout } from './particulars';
import {
  cardField,
  type Field,
  fieldList,
  letterhead,
  machineZone,
  portrait,
  smallPrint,
  withCheck,
  zoneDates,
} from './parts';
import { PHRASES } from './phrasebook';
import { UNSEEN_PHRASES as WORDS } from './unseenPhrasebook';

/**
 * Written after the rules of reading, to measure them. A layout whose failure leads to a change of
 * the rules belongs with the tuned ones.
 */
export const UNSEEN_LAYOUTS: Layout[] = [
  {
    name: 'card-back',
    category: 'Identity',
    size: CARD,
    isCard: true,
    draw(pen, { random, say, spell, surname, givenName, born, start, endAfter, number }) {
      const expiry = endAfter(120);
      pen.waves(...CARD, random.between(0, 359));
      cardField(pen, [say(PHRASES.issued), spell(start)], 14, 24);
      for (let x = 120; x < 225; x += random.between(2, 4))
        pen.fill(x, 50, random.pick([0.7, 1.5]), 26, 'black');
      machineZone(
        pen,
        [`IDUTO${withCheck(number)}`, `${zoneDates(born, expiry)}UTO`, `${surname}<<${givenName}`],
        30,
        CARD[0],
        108,
      );
      return { expiry, number };
    },
  },
  {
    name: 'staff-pass',
    category: 'Work',
    size: [153, 243],
    isCard: true,
    draw(pen, { random, say, spell, company, surname, givenName, start, endAfter, number }) {
      const expiry = endAfter(random.pick([12, 24, 36]));
      const band = `hsl(${random.between(0, 359)}, 60%, 30%)`;
      const onBand = { align: 'center', colour: 'white', face: 'Bold' } as const;
      pen.fill(0, 0, 153, 44, band);
      pen.fill(0, 205, 153, 38, band);
      pen.write(company, 76, 19, onBand);
      pen.write(say(WORDS.staffPass).toUpperCase(), 76, 35, { ...onBand, size: 9 });
      portrait(pen, 47, 54);
      pen.write(`${givenName} ${surname}`, 76, 150, { size: 13, face: 'Bold', align: 'center' });
      pen.write(`${say(WORDS.staffNumber)} ${number}`, 76, 170, { size: 7.5, align: 'center' });
      pen.write(`${say(PHRASES.issued)} ${spell(start)}`, 76, 186, { size: 7.5, align: 'center' });
      pen.write(say(PHRASES.expires), 76, 219, { ...onBand, size: 7 });
      pen.write(spell(expiry), 76, 233, onBand);
      return { expiry, number };
    },
  },
  {
    name: 'certificate',
    category: 'Work',
    size: [842, 595],
    draw(pen, { random, say, spell, company, surname, givenName, start, endAfter }) {
      const expiry = random.chance(0.7) ? endAfter(36) : null;
      const align = 'center';
      pen.fill(24, 24, 794, 547, '#a68a3c');
      pen.fill(32, 32, 778, 531, '#fbf8ee');
      pen.write(say(WORDS.certificate), 421, 140, { size: 30, face: 'Bold', align });
      pen.write(`${givenName} ${surname}`, 421, 245, { size: 34, face: 'Slanted', align });
      pen.write(say(WORDS.attended, spell(start)), 421, 300, { size: 16, align });
      if (expiry) pen.write(say(WORDS.holdsUntil, spell(expiry)), 421, 360, { size: 13, align });
      pen.write(company, 120, 500, { size: 13 });
      pen.write(spell(addDays(start, 9)), 722, 500, { size: 13, align: 'right' });
      return { expiry, number: null };
    },
  },
  {
    name: 'table-of-covers',
    category: 'Insurance',
    size: A4,
    draw(pen, particulars) {
      const { say, spell, start, endAfter, number } = particulars;
      const expiry = endAfter(12);
      letterhead(pen, particulars, say(PHRASES.policy));
      pen.write(`${say(PHRASES.policyNumber)} ${number}`, 540, 58, { align: 'right' });
      const top = smallPrint(pen, particulars, 175);
      const headings = [WORDS.cover, WORDS.firstDay, WORDS.lastDay, PHRASES.paymentDue].map(
        (phrase) => say(phrase),
      );
      const rows = [0, 40, 95].map((days, at) => [
        `A-${at + 1}`,
        ...[addDays(start, days), expiry, addDays(start, days + 21)].map(spell),
      ]);
      pen.fill(55, top, 485, 24, '#dcdfe4');
      [headings, ...rows].forEach((cells, row) => {
        cells.forEach((cell, column) =>
          pen.write(cell, 95 + column * 125, top + 16 + row * 24, { size: 9.5, align: 'center' }),
        );
        pen.fill(55, top + 24 + row * 24, 485, 0.7, '#444');
      });
      return { expiry, number };
    },
  },
  {
    name: 'service-contract',
    category: 'Contracts',
    size: A4,
    draw(pen, particulars) {
      const { random, say, spell, start, number } = particulars;
      const count = random.between(2, 5);
      letterhead(pen, particulars, say(WORDS.serviceContract));
      pen.write(`${say(WORDS.contractNumber)} ${number}`, 55, 165);
      const filler = `${say(PHRASES.smallPrint)} ${say(PHRASES.smallPrint)}`;
      pen.paragraph(filler, 55, pen.paragraph(filler, 55, 200, 230), 230);
      pen.paragraph(
        filler,
        310,
        pen.paragraph(say(WORDS.contractTerm, spell(start), count), 310, 200, 230),
        230,
      );
      return { expiry: addPeriod(start, { count, unit: 'year' }), number };
    },
  },
  {
    name: 'payslip',
    category: 'Work',
    size: A4,
    draw(pen, particulars) {
      const { say, spell, born, start, endAfter, number } = particulars;
      letterhead(pen, particulars, say(WORDS.payslip));
      const fields: Field[] = [
        [say(WORDS.staffNumber), number],
        [say(PHRASES.born), spell(born)],
        [say(WORDS.firstDay), spell(start)],
        [say(WORDS.lastDay), spell(endAfter(1))],
        [say(WORDS.grossPay), '3100.00'],
        [say(WORDS.netPay), '2310.40'],
      ];
      fieldList(pen, particulars, fields, 180);
      return { expiry: null, number };
    },
  },
];
