import { router } from 'expo-router';

/** With `replace`, Back skips the screen that is open now. */
export function openDocument(id: string, { replace = false } = {}): void {
  if (replace) router.replace(`/document/${id}`);
  else router.navigate(`/document/${id}`);
}
