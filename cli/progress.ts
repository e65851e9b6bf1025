import { formatPercent } from '@/language';
import type { Watch } from '@/model/collection';

const BAR_WIDTH = 30;
const CLEAR_LINE = '\r\u001b[K';

/** Draws a bar on standard error while `work` runs, unless that goes to a file or a pipe. */
export async function withProgress<Result>(
  label: string,
  work: (watch: Watch) => Promise<Result>,
): Promise<Result> {
  if (!process.stderr.isTTY) return work({});
  let drawn: number | undefined;

  function onProgress(done: number, total: number): void {
    const share = Math.floor((100 * done) / (total || 1)) / 100;
    if (share === drawn) return;
    drawn = share;
    const bar = '█'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
    process.stderr.write(`${CLEAR_LINE}${label} ${bar} ${formatPercent(share)}`);
  }

  onProgress(0, 1);
  try {
    return await work({ onProgress });
  } finally {
    process.stderr.write(CLEAR_LINE);
  }
}
