import { router } from 'expo-router';

/** Opens Share for some documents, or for an earlier version of one. */
export function openShare(documentIds: readonly string[], versionId?: string): void {
  const params = { id: documentIds.join(','), ...(versionId && { version: versionId }) };
  router.navigate({ pathname: '/share/[id]', params });
}
