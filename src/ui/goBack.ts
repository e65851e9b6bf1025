import { router } from 'expo-router';

/** A screen that was opened by its address may have nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
