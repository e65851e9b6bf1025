import type { MakingWatch } from '@/formats/backup/makeBackupFile';
import { localDate, type CalendarDate } from '@/model/calendar';
import type { ChosenFolder, Folder, Folders } from '@/model/ports/transfer';
import { sealedValue } from '../sealedValue';
import type { OpenVault } from '../types';
import { backUpTo, BACKUP_EXTENSION } from './createBackup';
import { lastBackup, marksOf } from './lastBackup';
import { passwordTypedAt } from './passwordCheck';
import { copiesToKeep } from './retention';

export interface AutomaticBackups {
  folder: ChosenFolder;
  password: string;
  /** The verified files that this vault wrote there, oldest first. No other is ever removed. */
  copies: { name: string; day: CalendarDate; fingerprint: string }[];
  /** Noted before it is written, so that a file which a stop left half-written can be removed. */
  unfinished?: string;
}

export const automaticBackups = sealedValue<AutomaticBackups | undefined>(
  'automaticBackups',
  undefined,
);

export function turnOnAutomaticBackups(
  vault: OpenVault,
  folder: ChosenFolder,
  password: string,
): Promise<void> {
  return vault.commit(() => ({
    values: {
      ...automaticBackups.entry({ folder, password, copies: [] }),
      ...passwordTypedAt.entry(vault.device.clock.now().toISOString()),
    },
  }));
}

/** Forgets the password. The copies stay where they are. */
export function turnOffAutomaticBackups(vault: OpenVault): Promise<void> {
  return automaticBackups.write(vault, undefined);
}

/** Makes today's copy, unless there is one or the last one still holds everything. One at a time. */
export async function backUpIfDue(
  vault: OpenVault,
  folders: Folders,
  watch: MakingWatch = {},
): Promise<void> {
  const { clock, crypto } = vault.device;
  const setUp = automaticBackups.read(vault.snapshot.getState());
  const day = localDate(clock.now());
  // Copies of an empty vault would only push good ones out.
  const isEmpty = vault.snapshot.getState().documents.length === 0;
  if (!setUp || isEmpty || setUp.copies.at(-1)?.day === day) return;

  const folder = folders.open(setUp.folder);
  if (setUp.unfinished) await folder.remove(setUp.unfinished);
  const present = new Set(await folder.list());
  const earlier = setUp.copies.filter(({ name }) => present.has(name));
  const fingerprint = await fingerprintOf(vault);
  if (earlier.at(-1)?.fingerprint === fingerprint) return;

  // The random part keeps apart the files of two vaults that share a folder.
  const name = `vault-${day}-${crypto.randomId().slice(-12)}${BACKUP_EXTENSION}`;
  await update(vault, { ...setUp, unfinished: name });
  const { password } = setUp;
  const receipt = await backUpTo(vault, await folder.create(name), { password, ...watch });
  const copies = [...earlier, { name, day, fingerprint }];
  await update(vault, { ...setUp, copies, unfinished: undefined }, lastBackup.entry(receipt));
  // While the vault is damaged, an older copy may be the only one that holds a page.
  if (receipt.damaged === 0) await rotate(folder, copies);
}

async function fingerprintOf({ snapshot, device }: OpenVault): Promise<string> {
  const { documents, categories } = snapshot.getState();
  const contents = JSON.stringify([await marksOf(documents), categories]);
  return device.crypto.sha256(device.encoding.encodeUtf8(contents));
}

/** Does nothing where the owner has meanwhile turned them off, or chosen another folder. */
function update(
  vault: OpenVault,
  setUp: AutomaticBackups,
  more?: Record<string, unknown>,
): Promise<void> {
  return vault.commit((snapshot) =>
    automaticBackups.read(snapshot)?.folder.reference === setUp.folder.reference
      ? { values: { ...automaticBackups.entry(setUp), ...more } }
      : {},
  );
}

async function rotate(folder: Folder, copies: AutomaticBackups['copies']): Promise<void> {
  const kept = new Set(copiesToKeep(copies));
  for (const copy of copies) if (!kept.has(copy)) await folder.remove(copy.name);
}
