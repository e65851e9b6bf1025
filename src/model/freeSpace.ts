import { MEGABYTE } from './bytes';
import { VaultError } from './errors';

/** Refuses long work that would run out of room, before any of it is done. */
export function checkFreeSpace(neededBytes: number, freeBytes: number): void {
  if (neededBytes <= freeBytes) return;
  throw new VaultError('not-enough-space', {
    needed: Math.ceil(neededBytes / MEGABYTE),
    free: Math.floor(freeBytes / MEGABYTE),
  });
}
