import { VaultError } from '@/model/errors';

/** `reason` is for someone who writes backups with their own program. The command line shows it. */
export function damaged(reason?: string): VaultError {
  return new VaultError('backup-unreadable', reason ? { reason } : {});
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw damaged();
  }
}
