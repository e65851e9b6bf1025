import { addDays } from '@/model/calendar';
import { categoryNamed, otherCategory, type DefaultCategory } from '@/model/category';
import type { Document, DocumentFields } from '@/model/document';
import { STANDARD_LEAD_TIMES } from '@/model/leadTimes';
import { nowOrAfter } from '../documents';
import { storePage } from '../storePage';
import type { OpenVault } from '../types';
import { samplePage, type SampleKind } from './samplePages';

interface SampleWords {
  titles: Record<SampleKind, string>;
  owners: Record<'me' | 'car' | 'flat', string>;
}

interface Sample extends Pick<DocumentFields, 'issuer' | 'noticePeriod' | 'reminderMonths'> {
  kind: SampleKind;
  category: DefaultCategory;
  owner: keyof SampleWords['owners'];
  daysLeft: number;
  number: string;
}

/** Oldest first. */
const SAMPLES: Sample[] = [
  { kind: 'permit', category: 'Vehicle', owner: 'car', daysLeft: -3, number: 'P-20418' },
  {
    kind: 'insurance',
    category: 'Insurance',
    owner: 'car',
    daysLeft: 20,
    number: 'EM-5062-1147',
    issuer: 'Example Mutual',
    noticePeriod: { count: 14, unit: 'day' },
  },
  { kind: 'warranty', category: 'Warranty', owner: 'flat', daysLeft: 75, number: 'W-883 104' },
  {
    kind: 'tenancy',
    category: 'Contracts',
    owner: 'flat',
    daysLeft: 220,
    number: 'T-0731',
    noticePeriod: { count: 3, unit: 'month' },
  },
  {
    kind: 'passport',
    category: 'Identity',
    owner: 'me',
    daysLeft: 284,
    number: 'X0000000',
    reminderMonths: [6],
  },
];

export async function addSamples(vault: OpenVault, words: SampleWords): Promise<void> {
  const { categories } = vault.snapshot.getState();
  const documents: Document[] = [];
  for (const { kind, category, owner, daysLeft, ...fields } of SAMPLES) {
    const expiryDate = addDays(vault.today.getState(), daysLeft);
    const bytes = vault.device.encoding.encodeUtf8(samplePage(kind, fields.number, expiryDate));
    const page = await storePage(vault, {
      name: kind,
      size: bytes.length,
      read: async () => bytes,
    });
    const createdAt = nowOrAfter(vault, documents.at(-1)?.createdAt);
    documents.push({
      ...STANDARD_LEAD_TIMES,
      ...fields,
      id: vault.device.crypto.randomId(),
      title: words.titles[kind],
      belongsTo: words.owners[owner],
      categoryId: (categoryNamed(categories, category) ?? otherCategory(categories)).id,
      expiryDate,
      pages: [page],
      sample: true,
      createdAt,
      updatedAt: createdAt,
    });
  }
  await vault.commit(() => ({ documents }));
}

/** A sample that the owner has edited or renewed is theirs, and stays. */
export function removeSamples(vault: OpenVault): Promise<void> {
  return vault.commit(({ byId }) => ({
    erase: [...byId.values()].filter((document) => document.sample).map(({ id }) => id),
  }));
}
