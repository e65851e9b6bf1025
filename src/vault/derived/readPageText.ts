import type { Page } from '@/model/page';
import { pageSource } from '../pageFiles';
import type { OpenVault } from '../types';
import { publishText } from './pageText';
import { readDerived, wouldFailAgain, writeDerived, type Derived } from './rows';

/** Later sheets of one file are not searched. */
const MOST_SHEETS_READ = 500;
const MILLISECONDS_BETWEEN_SAVES = 3000;

/** Reads on from the sheet where it stopped, and keeps what it has as it goes. */
export async function readPageText(
  vault: OpenVault,
  documentId: string,
  page: Page,
  waitForTurn: () => Promise<void>,
): Promise<void> {
  const stored = await readDerived(vault, 'text', page.filePath);
  if (stored?.finished) return publishText(vault, page, stored);
  const sheets = stored?.sheets ?? [];

  const now = (): number => vault.device.clock.now().getTime();
  let keptAt = now();
  async function keep(text: Derived['text']): Promise<boolean> {
    keptAt = now();
    const kept = await writeDerived(vault, 'text', { documentId, page }, text);
    if (kept) publishText(vault, page, text);
    return kept;
  }

  const { textOfSheet } = await import('@/reading');
  const { engine } = vault.device;
  const source = pageSource(vault, page);
  try {
    const count = Math.min((await engine.sheetSizes(source)).length, MOST_SHEETS_READ);
    while (sheets.length < count) {
      await waitForTurn();
      if (vault.closed.aborted) return;
      sheets.push(await textOfSheet(engine, source, sheets.length));
      const due = now() - keptAt >= MILLISECONDS_BETWEEN_SAVES;
      if (due && !(await keep({ sheets, finished: false }))) return;
    }
  } catch (error) {
    if (!wouldFailAgain(error)) throw error;
  }
  await keep({ sheets, finished: true });
}
