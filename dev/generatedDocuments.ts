import { addDays, type CalendarDate } from '@/model/calendar';
import { categoryNamed, otherCategory, type Category } from '@/model/category';
import type { Document } from '@/model/document';
import { seededRandom, type Random } from './random';

const TITLES = {
  Identity: ['Passport', 'Identity card', 'Residence permit', 'Visa', 'Birth certificate'],
  Vehicle: ['Driving licence', 'Parking permit', 'Roadworthiness test', 'Registration'],
  Insurance: ['Car insurance', 'Travel insurance', 'Home contents policy', 'Póliza de salud'],
  Warranty: ['Boiler warranty', 'Laptop warranty', 'Washing machine receipt', 'Gerätegarantie'],
  Contracts: ['Tenancy agreement', 'Phone contract', 'Gym membership', 'Договор аренды'],
  Finance: ['Bank statement', 'Credit card', 'Tax return', 'Mortgage offer'],
  Work: ['Payslip', 'First aid certificate', 'Site badge', 'Employment contract'],
  Other: ['Library card', 'Gift voucher', 'Vaccination record', 'Fishing permit'],
};
const OWNERS = ['Me', 'Partner', 'Car', 'Flat', 'Office'];
const SYLLABLES = [...'bcdfghklmnprstvw'].flatMap((first) =>
  ['a', 'e', 'i', 'o', 'u', 'ar', 'en', 'is', 'ol'].map((rest) => first + rest),
);
const VOCABULARY_SIZE = 20_000;

/** Made-up words, of which a few are common and most are rare, as in real text. */
export function generatedWords(random: Random, count: number): string {
  return Array.from({ length: count }, () => {
    const rank = Math.floor(VOCABULARY_SIZE ** random.next());
    let word = '';
    for (let rest = rank * 131; rest > 0; rest = Math.floor(rest / SYLLABLES.length)) {
      word += SYLLABLES[rest % SYLLABLES.length];
    }
    return word;
  }).join(' ');
}

/** Documents without pages, newest first. Four in five expire, from a year ago to ten years on. */
export function generatedDocuments(
  count: number,
  categories: readonly Category[],
  today: CalendarDate,
  seed = 1,
): Document[] {
  const random = seededRandom(seed);
  const digits = (length: number): string =>
    String(random.between(10 ** length, 2 * 10 ** length - 1)).slice(1);
  return Array.from({ length: count }, (_, index) => {
    const [category, titles] = random.pick(Object.entries(TITLES));
    const createdAt = new Date(Date.parse(today) - (index + 24) * 3_600_000).toISOString();
    return {
      id: `${digits(8)}-0000-4000-8000-${String(index).padStart(12, '0')}`,
      title: `${random.pick(titles)} ${generatedWords(random, 1)}`,
      categoryId: (categoryNamed(categories, category) ?? otherCategory(categories)).id,
      number: `${random.pick(SYLLABLES).toUpperCase()}-${digits(4)}-${digits(4)}`,
      issuer: `${generatedWords(random, 1)} ${random.pick(['Mutual', 'Ltd', 'Council', 'Bank'])}`,
      belongsTo: random.chance(0.5) ? random.pick(OWNERS) : undefined,
      notes: random.chance(0.5) ? generatedWords(random, random.between(3, 40)) : undefined,
      expiryDate: random.chance(0.8) ? addDays(today, random.between(-365, 3650)) : undefined,
      reminderOffsets: [30, 7, 1],
      createdAt,
      updatedAt: createdAt,
      pages: [],
    };
  });
}
