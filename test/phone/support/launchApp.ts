import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

// Nothing is laid out under jest, and a list without a size would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});

configure({ asyncUtilTimeout: 60_000 });

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Mounts the app's real routes over the phone's adapters, and passes first launch. */
export async function launchApp(): Promise<void> {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
  AppState.currentState = 'active';
  renderRouter('src/app');
  // renderRouter fakes the timers, but files and crypto here take real time.
  jest.useRealTimers();
  // The app goes on by itself between the test's steps, so no `act` could hold all its updates.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  await press('Accept');
  await press('Skip');
  await screen.findByRole('button', { name: 'Add document' });
}
