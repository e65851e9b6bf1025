import { keyFor } from '@/formats/backup/header';
import { daysBetween, localDate, type CalendarDate, type Instant } from '@/model/calendar';
import { sealedValue } from '../sealedValue';
import type { OpenVault } from '../types';

/** Tells whether a password is the last backup's, without keeping it. Both are in base64. */
export interface PasswordProof {
  salt: string;
  hash: string;
}

const SALT_BYTES = 16;
const DAYS_BETWEEN_CHECKS = 90;

/** When the owner last typed the backup's password, or put the check off. */
export const passwordTypedAt = sealedValue<Instant | undefined>('backupPasswordTypedAt', undefined);

export function isPasswordCheckDue(typedAt: Instant | undefined, today: CalendarDate): boolean {
  return !!typedAt && daysBetween(localDate(new Date(typedAt)), today) >= DAYS_BETWEEN_CHECKS;
}

export async function proofOf(
  { device }: OpenVault,
  password: string,
  salt = device.encoding.toBase64(device.crypto.randomBytes(SALT_BYTES)),
): Promise<PasswordProof> {
  const hash = await keyFor(device, password, device.encoding.fromBase64(salt));
  return { salt, hash: device.encoding.toBase64(hash) };
}

export async function checkPassword(
  vault: OpenVault,
  proof: PasswordProof,
  password: string,
): Promise<boolean> {
  const right = (await proofOf(vault, password, proof.salt)).hash === proof.hash;
  if (right) await putOffPasswordCheck(vault);
  return right;
}

export function putOffPasswordCheck(vault: OpenVault): Promise<void> {
  return passwordTypedAt.write(vault, vault.device.clock.now().toISOString());
}
