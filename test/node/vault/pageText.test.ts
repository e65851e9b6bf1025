import { expect, test, vi } from 'vitest';
import { loadPageTexts, pageTextsOf, publishText } from '@/vault/derived/pageText';
import { writeDerived } from '@/vault/derived/rows';
import { findExcerpt } from '@/vault/search/excerpt';
import { searchPages } from '@/vault/search/pages';
import { simulateSlowDevice } from '../../support/slowClock';
import { addDocument, openTestVault, storeBytes } from '../../support/testVault';

/** Returns a vault with one document, whose page texts are stored but not loaded. */
async function storeDocument(pageTexts) {
  const vault = await openTestVault();
  const pages = await Promise.all(pageTexts.map((text) => storeBytes(vault, Buffer.from(text))));
  const document = await addDocument(vault, { title: 'Policy', pages });
  for (const [index, page] of pages.entries()) {
    const text = { sheets: [pageTexts[index]], finished: true };
    await writeDerived(vault, 'text', { documentId: document.id, page }, text);
  }
  return { vault, document };
}

test('loadPageTexts lets another task run between two pages on a slow device', async () => {
  const { vault, document } = await storeDocument(['first', 'second']);
  const loadedCounts = new Set();
  let isLoading = true;
  simulateSlowDevice();

  const loading = loadPageTexts(vault, document.pages).finally(() => (isLoading = false));
  while (isLoading) {
    loadedCounts.add(pageTextsOf(vault).texts.size);
    await new Promise(setImmediate);
  }
  await loading;

  expect(loadedCounts).toContain(1);
});

test('loadPageTexts notifies subscribers once for all its pages', async () => {
  const { vault, document } = await storeDocument(['first', 'second']);
  const listener = vi.fn();
  pageTextsOf(vault).revision.subscribe(listener);

  await loadPageTexts(vault, document.pages);

  expect(listener).toHaveBeenCalledOnce();
});

test('loadPageTexts keeps text that was published after it started', async () => {
  const { vault, document } = await storeDocument(['first sheet']);

  const loading = loadPageTexts(vault, document.pages);
  publishText(vault, document.pages[0], { sheets: ['first sheet', 'appendix'], finished: true });
  await loading;

  expect(await searchPages(vault, 'appendix')).toEqual([document]);
});

test('loadPageTexts decrypts nothing after the vault has locked', async () => {
  const { vault, document } = await storeDocument(['first']);
  const lock = new AbortController();
  const lockingVault = { ...vault, closed: lock.signal };

  const loading = loadPageTexts(lockingVault, document.pages);
  lock.abort();
  await loading;

  expect(pageTextsOf(lockingVault).texts.size).toBe(0);
});

test('searchPages finds words that are spread over the fields and two pages', async () => {
  const { vault, document } = await storeDocument(['Windscreen cover', 'Excess 50']);
  await loadPageTexts(vault, document.pages);

  expect(await searchPages(vault, '50 policy windscreen')).toEqual([document]);
});

test.each([
  { query: 'policy', expected: undefined },
  { query: 'policy strasse', expected: 'Königstraße 12' },
  { query: 'konig 14', expected: 'Königsallee 14' },
])('findExcerpt returns $expected for $query', async ({ query, expected }) => {
  const text = 'Policy…\r\n\nKönigstraße 12\nKönigsallee 14';
  const { vault, document } = await storeDocument([text]);
  await loadPageTexts(vault, document.pages);

  expect(findExcerpt(vault, document, query)).toBe(expected);
});

test('findExcerpt keeps the match in a line that folding makes longer', async () => {
  const line = '임대차 계약 기간은 이년으로 하며 보증금 오천만원은 계약 종료일에 전액 반환한다';
  const { vault, document } = await storeDocument([line]);
  await loadPageTexts(vault, document.pages);

  expect(findExcerpt(vault, document, '종료일')).toMatch(/^….+ 종료일에 /);
});
