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
import { LOCALES, PHRASES } from './phrasebook';

/** The layouts whose results the rules of reading were adjusted to. */
export const TUNED_LAYOUTS: Layout[] = [
  {
    name: 'passport',
    category: 'Identity',
    size: [354, 249],
    isCard: true,
    draw(pen, { random, say, spell, surname, givenName, born, start, endAfter, number }) {
      const expiry = endAfter(120);
      pen.waves(354, 249, random.between(0, 359));
      pen.write(say(PHRASES.passport).toUpperCase(), 16, 28, { size: 13, face: 'Bold' });
      portrait(pen, 20, 70);
      const fields: Field[] = [
        [say(PHRASES.surname), surname],
        [say(PHRASES.documentNumber), number],
        [say(PHRASES.givenNames), givenName],
        [say(PHRASES.born), spell(born)],
        [say(PHRASES.issued), spell(start)],
        [say(PHRASES.expires), spell(expiry)],
      ];
      fields.forEach((field, at) =>
        cardField(pen, field, 105 + (at % 2) * 120, 65 + (at >> 1) * 36),
      );
      machineZone(
        pen,
        [`P<UTO${surname}<<${givenName}`, `${withCheck(number)}UTO${zoneDates(born, expiry)}`],
        44,
        354,
        212,
      );
      return { expiry, number };
    },
  },
  {
    name: 'identity-card',
    category: 'Identity',
    size: CARD,
    isCard: true,
    draw(pen, { random, say, spell, surname, givenName, born, start, endAfter, number }) {
      const expiry = addDays(endAfter(60), random.pick([0, 1, 117]));
      pen.waves(...CARD, random.between(0, 359));
      pen.write(say(PHRASES.identityCard).toUpperCase(), 12, 20, { size: 9.5, face: 'Bold' });
      portrait(pen, 10, 42);
      const fields: Field[] = [
        [say(PHRASES.surname), surname],
        [say(PHRASES.givenNames), givenName],
        [say(PHRASES.born), spell(born)],
        [say(PHRASES.documentNumber), number],
        [say(PHRASES.expires), spell(expiry)],
        [say(PHRASES.issued), spell(start)],
      ];
      fields.forEach((field, at) => cardField(pen, field, 78 + (at % 2) * 82, 46 + (at >> 1) * 30));
      return { expiry, number };
    },
  },
  {
    name: 'driving-licence',
    category: 'Vehicle',
    size: CARD,
    isCard: true,
    locales: LOCALES.filter((locale) => locale !== 'en-US'),
    draw(pen, { random, say, spell, surname, givenName, born, start, endAfter, number }) {
      const expiry = endAfter(random.pick([120, 180]));
      pen.waves(...CARD, 335);
      pen.write(say(PHRASES.drivingLicence).toUpperCase(), 78, 20, {
        size: 10,
        face: 'Bold',
        colour: '#1d3f94',
      });
      portrait(pen, 10, 42);
      const values = {
        '1.': surname,
        '2.': givenName,
        '3.': spell(born),
        '4a.': spell(start),
        '4b.': spell(expiry),
        '5.': number,
        '9.': 'AM/B',
      };
      Object.entries(values).forEach(([code, value], row) => {
        pen.write(code, 78, 42 + row * 14, { size: 7 });
        pen.write(value, 93, 42 + row * 14, { size: 8, face: 'Bold' });
      });
      return { expiry, number };
    },
  },
  {
    name: 'bank-card',
    category: 'Finance',
    size: CARD,
    isCard: true,
    locales: ['en-GB'],
    draw(pen, { random, surname, givenName }) {
      const [year, month] = [
        random.between(27, 33),
        String(random.between(1, 12)).padStart(2, '0'),
      ];
      const number = [4000, ...Array.from({ length: 3 }, () => random.between(1000, 9999))].join(
        ' ',
      );
      const colour = '#f2f2f2';
      pen.fill(0, 0, ...CARD, `hsl(${random.between(0, 359)}, 55%, 28%)`);
      pen.fill(24, 48, 32, 24, '#d6b65c');
      pen.write('Example Bank', 18, 28, { size: 13, face: 'Bold', colour });
      pen.write(number, 22, 96, { size: 17, colour });
      ['VALID', 'THRU'].forEach((word, row) =>
        pen.write(word, 96, 111 + row * 5.5, { size: 4.8, colour }),
      );
      pen.write(`${month}/${year}`, 116, 116, { size: 11, colour });
      pen.write(`${givenName} ${surname}`.toUpperCase(), 22, 138, { colour });
      return {
        expiry: addDays(addPeriod(`20${year}-${month}-01`, { count: 1, unit: 'month' }), -1),
        number,
      };
    },
  },
  {
    name: 'policy',
    category: 'Insurance',
    size: A4,
    draw(pen, particulars) {
      const { say, spell, surname, givenName, born, start, endAfter, number } = particulars;
      const expiry = endAfter(12);
      letterhead(pen, particulars, say(PHRASES.policy));
      const fields: Field[] = [
        [say(PHRASES.policyNumber), number],
        [say(PHRASES.holder), `${givenName} ${surname}`],
        [say(PHRASES.born), spell(born)],
        [say(PHRASES.coverPeriod), say(PHRASES.fromTo, spell(start), spell(expiry))],
        [say(PHRASES.paymentDue), spell(addDays(start, 30))],
      ];
      smallPrint(pen, particulars, fieldList(pen, particulars, fields, 180));
      return { expiry, number };
    },
  },
  {
    name: 'warranty',
    category: 'Warranty',
    size: A4,
    draw(pen, particulars) {
      const { random, say, spell, start, number } = particulars;
      const count = random.pick([6, 12, 24, 36, 60]);
      letterhead(pen, particulars, say(PHRASES.warranty));
      const top = fieldList(
        pen,
        particulars,
        [
          [say(PHRASES.serialNumber), number],
          [say(PHRASES.purchased), spell(start)],
        ],
        180,
      );
      smallPrint(pen, particulars, pen.paragraph(say(PHRASES.warrantyTerm, count), 55, top, 485));
      return { expiry: addPeriod(start, { count, unit: 'month' }), number };
    },
  },
  {
    name: 'lease',
    category: 'Contracts',
    size: A4,
    draw(pen, particulars) {
      const { random, say, spell, start, endAfter } = particulars;
      const expiry = endAfter(random.pick([6, 12, 36]));
      letterhead(pen, particulars, say(PHRASES.lease));
      const term = say(PHRASES.leaseTerm, spell(start), spell(expiry));
      smallPrint(
        pen,
        particulars,
        pen.paragraph(term, 55, smallPrint(pen, particulars, 180), random.between(330, 485)),
      );
      return { expiry, number: null };
    },
  },
  {
    name: 'statement',
    category: 'Finance',
    size: A4,
    draw(pen, particulars) {
      const { random, say, spell, start, endAfter, number } = particulars;
      letterhead(pen, particulars, say(PHRASES.statement));
      const fields: Field[] = [
        [say(PHRASES.accountNumber), number],
        [say(PHRASES.statementPeriod), say(PHRASES.fromTo, spell(start), spell(endAfter(3)))],
        [say(PHRASES.balance), '1204.50'],
        [say(PHRASES.paymentDue), spell(endAfter(4))],
      ];
      const top = fieldList(pen, particulars, fields, 180);
      for (let row = 0; row < 8; row++) {
        pen.write(spell(addDays(start, row * 9)), 55, top + row * 18);
        pen.write(
          say(random.pick([PHRASES.policy, PHRASES.lease, PHRASES.holder])),
          210,
          top + row * 18,
        );
        pen.write(`${random.between(5, 900)}.00`, 540, top + row * 18, { align: 'right' });
      }
      return { expiry: null, number };
    },
  },
];
