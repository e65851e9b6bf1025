import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { createElement } from 'react';
import { AppState, Dimensions, Linking } from 'react-native';

import { getLinkingURL, linkListeners } from '../standIns/expo-linking';
import type { OwnersFile } from './plainCopy';
import { sharedIn } from './sharedIn';

configure({ asyncUtilTimeout: 30_000 });

const ROUTES = join('src', 'app');

/** What Metro's `require.context` gives the router. */
const routeFiles = Object.assign((file: string) => jest.requireActual(resolve(ROUTES, file)), {
  keys: () =>
    readdirSync(ROUTES, { recursive: true, encoding: 'utf8' })
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => `./${file.replaceAll('\\', '/')}`),
});

const stateListeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

export async function become(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  await act(async () => [...stateListeners].forEach((listener) => listener(state)));
}

export const SHARE_LINK = 'expiryvault://expo-sharing';

/** Both systems deliver the share while the app is still out of sight. */
export async function shareIn(...files: OwnersFile[]) {
  sharedIn.payloads = files;
  await act(async () => linkListeners.forEach((listener) => listener({ url: SHARE_LINK })));
  await become('active');
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Mounts the app's real routes over the phone's adapters. */
export function mountApp(startingLink: string | null = null) {
  getLinkingURL.mockReturnValue(startingLink);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(startingLink);
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  AppState.currentState = 'active';
  // Not `renderRouter`, which fakes the timers: files and crypto here take real time.
  render(createElement(ExpoRoot, { context: routeFiles }));
  // The app goes on by itself between the test's steps, so no `act` could hold all its updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Mounts the app, and passes first launch. */
export async function launchApp() {
  mountApp();
  await press('Accept');
  await press('Skip');
  await screen.findByRole('button', { name: 'Add document' });
}
