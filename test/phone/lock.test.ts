import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { system } from './standIns/expo-notifications';
import { switcher } from './standIns/expo-screen-capture';
import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from './standIns/expo-secure-store';
import { disk } from './support/disk';
import { launchApp, press } from './support/launchApp';
import { plainCopy } from './support/plainCopy';
import { sensor } from './support/sensor';
import { sharedIn } from './support/sharedIn';

const PDF = new TextEncoder().encode('%PDF-1.4\n%Zqpagemarker\nstartxref\n0\n%%EOF\n');
const TITLE = 'Zqtitlemarker';

const listeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});
const become = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));

async function leaveAndReturn() {
  await become('background');
  await become('active');
}

async function enterPin() {
  for (const key of ['4', '8', '2', '1', 'Confirm PIN']) await press(key);
}

const unlockShown = () => screen.findByRole('heading', { name: 'Unlock' });

function everythingOnDisk() {
  return readdirSync(disk.root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join();
}

test('the lock on a phone, from setting it to a changed fingerprint', async () => {
  sensor.enrolment = 1;
  await launchApp();
require("fs").appendFileSync("/tmp/lock/steps", "47 " + new Date().toISOString() + "\n");
  expect(switcher.blanked).toBe(true);

  await press('Settings', 'tab');
require("fs").appendFileSync("/tmp/lock/steps", "50 " + new Date().toISOString() + "\n");
  await press(/Set a PIN/);
require("fs").appendFileSync("/tmp/lock/steps", "51 " + new Date().toISOString() + "\n");
  await enterPin();
require("fs").appendFileSync("/tmp/lock/steps", "52 " + new Date().toISOString() + "\n");
  await enterPin();
require("fs").appendFileSync("/tmp/lock/steps", "53 " + new Date().toISOString() + "\n");
  await press('Use fingerprint');
require("fs").appendFileSync("/tmp/lock/steps", "54 " + new Date().toISOString() + "\n");
  await press(/Auto-lock/);
require("fs").appendFileSync("/tmp/lock/steps", "55 " + new Date().toISOString() + "\n");
  await press('Immediately', 'radio');
require("fs").appendFileSync("/tmp/lock/steps", "56 " + new Date().toISOString() + "\n");
  await screen.findByRole('radio', { name: 'Immediately', checked: true });
require("fs").appendFileSync("/tmp/lock/steps", "57 " + new Date().toISOString() + "\n");
  await press('Done');
require("fs").appendFileSync("/tmp/lock/steps", "58 " + new Date().toISOString() + "\n");
  expect(sensor.prompts).toHaveLength(1);
  expect([...keychain.values()].map((item) => item.accessible)).toEqual(
    Array(2).fill(WHEN_UNLOCKED_THIS_DEVICE_ONLY),
  );

  await become('inactive');
require("fs").appendFileSync("/tmp/lock/steps", "64 " + new Date().toISOString() + "\n");
  expect(screen.getByText('Document Expiry Vault')).toBeOnTheScreen();
  await become('active');
require("fs").appendFileSync("/tmp/lock/steps", "66 " + new Date().toISOString() + "\n");

  // Unlock prompts once, and leads back to the form.
  await press('Home', 'tab');
require("fs").appendFileSync("/tmp/lock/steps", "69 " + new Date().toISOString() + "\n");
  await press('Add document');
require("fs").appendFileSync("/tmp/lock/steps", "70 " + new Date().toISOString() + "\n");
  fireEvent.changeText(await screen.findByLabelText('Title'), TITLE);
  await leaveAndReturn();
require("fs").appendFileSync("/tmp/lock/steps", "72 " + new Date().toISOString() + "\n");
  expect((await screen.findByLabelText('Title')).props.value).toBe(TITLE);
  expect(sensor.prompts.slice(1)).toEqual(['Unlock your vault']);
  await press('Identity', 'radio');
require("fs").appendFileSync("/tmp/lock/steps", "75 " + new Date().toISOString() + "\n");
  fireEvent.changeText(screen.getByLabelText('Expiry date'), '2099-05-14');
  await press('Save');
require("fs").appendFileSync("/tmp/lock/steps", "77 " + new Date().toISOString() + "\n");
  await press('Back');
require("fs").appendFileSync("/tmp/lock/steps", "78 " + new Date().toISOString() + "\n");
  await waitFor(() => expect(system.pending).not.toEqual([]));
require("fs").appendFileSync("/tmp/lock/steps", "79 " + new Date().toISOString() + "\n");
  expect(JSON.stringify(system.pending)).not.toContain(TITLE);

  // A new finger falls back to the PIN. Plain copies go, and a tapped reminder waits.
  const copies = [
    ...['Camera/a.jpg', 'DocumentPicker/a.pdf', 'ImageManipulator/a.jpg', 'plain/1/a.pdf'],
    'rn_image_picker_lib_temp_a.jpg',
  ].map((name) => fileURLToPath(plainCopy(PDF, disk.cache, name)));
  sensor.enrolment = 2;
  await leaveAndReturn();
require("fs").appendFileSync("/tmp/lock/steps", "88 " + new Date().toISOString() + "\n");
  await screen.findByText(/biometrics on this device have changed/);
require("fs").appendFileSync("/tmp/lock/steps", "89 " + new Date().toISOString() + "\n");
  await waitFor(() => expect(copies.filter(existsSync)).toEqual([]));
require("fs").appendFileSync("/tmp/lock/steps", "90 " + new Date().toISOString() + "\n");
  await act(async () => system.tap(system.pending.find(({ content }) => content.data.documentId)));
require("fs").appendFileSync("/tmp/lock/steps", "91 " + new Date().toISOString() + "\n");
  await unlockShown();
require("fs").appendFileSync("/tmp/lock/steps", "92 " + new Date().toISOString() + "\n");
  expect(JSON.stringify(screen.toJSON())).not.toContain(TITLE);
  await enterPin();
require("fs").appendFileSync("/tmp/lock/steps", "94 " + new Date().toISOString() + "\n");
  await screen.findByRole('button', { name: 'Edit' });
require("fs").appendFileSync("/tmp/lock/steps", "95 " + new Date().toISOString() + "\n");

  // A file shared into the locked app waits too.
  await leaveAndReturn();
require("fs").appendFileSync("/tmp/lock/steps", "98 " + new Date().toISOString() + "\n");
  sharedIn.payloads = [{ name: 'policy.pdf', bytes: PDF }];
  await act(async () => router.navigate('/shared-in'));
require("fs").appendFileSync("/tmp/lock/steps", "100 " + new Date().toISOString() + "\n");
  await unlockShown();
require("fs").appendFileSync("/tmp/lock/steps", "101 " + new Date().toISOString() + "\n");
  await enterPin();
require("fs").appendFileSync("/tmp/lock/steps", "102 " + new Date().toISOString() + "\n");
  await screen.findByRole('button', { name: 'Remove page' });
require("fs").appendFileSync("/tmp/lock/steps", "103 " + new Date().toISOString() + "\n");
  await waitFor(() => expect(everythingOnDisk()).not.toMatch(/Zq\w+marker/));
require("fs").appendFileSync("/tmp/lock/steps", "104 " + new Date().toISOString() + "\n");
});
