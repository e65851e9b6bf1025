import { whenLinksPass } from '@/screens/gate/heldLinks';

interface SystemLink {
  path: string;
  /** It started the app, and nothing is drawn until it has been answered. */
  initial: boolean;
}

/** expo-sharing announces a share by opening `<scheme>://expo-sharing`. */
export function redirectSystemPath({ path, initial }: SystemLink): string | Promise<string> {
  const route = path.includes('://expo-sharing') ? '/shared-in' : path;
  return initial ? route : whenLinksPass().then(() => route);
}
