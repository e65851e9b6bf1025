import type { DerivedFromPage } from '@/model/collection';
import type { Page } from '@/model/page';
import type { OpenVault } from '../types';
import { putDerived, readDerived, sealDerived, type DerivedRow } from './rows';

// Thumbnails and page text travel in a backup, which spares a new device hours of reading.

/** Only what was made in full. Another device may succeed where this one failed. */
export async function derivedToCarry(
  vault: OpenVault,
  { filePath }: Page,
): Promise<DerivedFromPage | undefined> {
  const [drawn, read] = await Promise.all([
    readDerived(vault, 'thumbnail', filePath),
    readDerived(vault, 'text', filePath),
  ]);
  const thumbnail = drawn?.jpeg;
  const text = read?.finished && read.sheets.length > 0 ? read.sheets : undefined;
  return thumbnail || text ? { thumbnail, text } : undefined;
}

export interface DerivedIntake {
  add(filePath: string, derived?: DerivedFromPage): Promise<void>;
  finish(): Promise<void>;
}

const ROWS_TO_A_TRANSACTION = 100;

/** Stores what arrives with new files, ahead of the commit that names them. */
export function derivedIntake(vault: OpenVault): DerivedIntake {
  const rows: DerivedRow[] = [];
  const finish = (): Promise<void> => vault.store.write(putDerived(rows.splice(0)));
  return {
    finish,
    async add(filePath, { thumbnail: jpeg, text: sheets } = {}) {
      if (jpeg) rows.push(await sealDerived(vault, 'thumbnail', filePath, { jpeg }));
      if (sheets) rows.push(await sealDerived(vault, 'text', filePath, { sheets, finished: true }));
      if (rows.length >= ROWS_TO_A_TRANSACTION) await finish();
    },
  };
}
