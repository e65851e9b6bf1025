import { expect, test } from 'vitest';
import { filterDocuments, ownersOf } from '@/model/listFilter';

const VEHICLE = { id: 'vehicle', isSystem: false };
const OTHER = { id: 'other', isSystem: true };
const DOCUMENTS = [
  { id: 'permit', categoryId: 'vehicle', belongsTo: 'car', pages: [] },
  { id: 'old permit', categoryId: 'vehicle', belongsTo: 'Car', pages: [], archivedAt: '2026' },
  { id: 'receipt', categoryId: 'other', belongsTo: 'Car', pages: [{}], dateUnchecked: true },
  { id: 'stray', categoryId: 'unreadable', belongsTo: 'Boat', pages: [{}] },
];

test.each([
  [{}, ['permit', 'receipt', 'stray']],
  [{ searching: true, category: VEHICLE }, ['permit', 'old permit']],
  [{ category: OTHER }, ['receipt', 'stray']],
  [{ belongsTo: 'Car' }, ['permit', 'receipt']],
  [{ subset: 'archived' }, ['old permit']],
  [{ subset: 'needsScan' }, ['permit']],
  [{ subset: 'checkDate' }, ['receipt']],
])('Home filtered by %j lists %j', (filter, expected) => {
  const listed = filterDocuments(DOCUMENTS, [VEHICLE, OTHER], filter);
  expect(listed.map(({ id }) => id)).toEqual(expected);
});

test('an owner is offered once, however the name was capitalized', () => {
  expect(ownersOf(DOCUMENTS)).toEqual(['Boat', 'Car']);
});
