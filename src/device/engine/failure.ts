import { VaultError } from '@/model/errors';

/** Blames the engine and not the page, so that the page is tried again later. */
export function failEngine(cause: unknown): never {
  throw new VaultError('engine-failed', {}, cause);
}
