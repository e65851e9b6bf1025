import { offer } from '../support/shareSheet';

export * from '../support/sharedIn';

/** Resolves alike whether the owner sends or cancels. */
export async function shareAsync(url: string, { mimeType }: { mimeType?: string } = {}) {
  offer('expo-sharing', [url], mimeType);
}
