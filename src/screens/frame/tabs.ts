import { router, usePathname } from 'expo-router';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';

export const TABS = [
  { name: 'home', href: '/', icon: House },
  { name: 'categories', href: '/categories', icon: Folder },
  { name: 'settings', href: '/settings', icon: Settings },
] as const;

export type Tab = (typeof TABS)[number];

/** `current` stays on the tab from which a deeper screen was opened. */
export function useTabs(): { current: Tab['href']; open(href: Tab['href']): void } {
  const pathname = usePathname();
  const shown = TABS.find(({ href }) => href === pathname)?.href;
  const [last, setLast] = useState<Tab['href']>('/');
  const current = shown ?? (pathname.startsWith('/document/') ? '/' : last);
  if (current !== last) setLast(current);
  return { current, open: (href) => (shown ? router.navigate(href) : router.dismissTo(href)) };
}
