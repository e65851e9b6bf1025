import type { ReactNode } from 'react';
import { device, views } from '@/device';
import { vaultWords } from '@/language/vaultWords';
import { App } from '@/screens/frame/App';
import { createVault } from '@/vault/createVault';

export { CrashScreen as ErrorBoundary } from '@/screens/frame/CrashScreen';

const app = { device, vault: createVault(device, vaultWords) };

export default function RootLayout(): ReactNode {
  return <App app={app} views={views} />;
}
