import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enginePorts, engineViews } from '@/device/engine';
import { MEGABYTE } from '@/model/bytes';

import { makePdf, makePhoto, sourceOf } from '../support/files';
import { inspect } from '../support/pictures';
import { webViews } from './standIns/@expo/dom-webview';
import { unreleased } from './standIns/expo-image-manipulator';
import { disk } from './support/disk';

const { engine } = enginePorts;
const SIZES = [{ width: 595, height: 842 }];
const pdf = sourceOf(new Uint8Array(), { mime: 'application/pdf' });
const never = () => new Promise<never>(() => {});

function endProcess() {
  for (const view of webViews.mounted) {
    if (Platform.OS === 'ios') view.onContentProcessDidTerminate();
    else view.onRenderProcessGone();
  }
  return never();
}

/** The job's result or error code. React goes on mounting web views while it is awaited. */
async function outcomeOf(start: () => Promise<unknown>) {
  const settled = jest.fn();
  act(() => void start().then(settled, (error) => settled(error.code)));
  await waitFor(() => expect(settled).toHaveBeenCalled(), { timeout: 150_000 });
  return settled.mock.calls[0][0];
}

beforeEach(() => {
  webViews.answer.mockReset().mockResolvedValue({ value: SIZES });
  render(<engineViews.HiddenEngine />);
});

afterEach(async () => {
  await act(engine.forget);
  jest.useRealTimers();
});

test('the web view is mounted for the first job, and goes when the vault locks', async () => {
  expect(webViews.mounted.size).toBe(0);
  expect(await outcomeOf(() => engine.sheetSizes(pdf))).toEqual(SIZES);
  expect(webViews.mounted.size).toBe(1);
  await act(engine.forget);
  expect(webViews.mounted.size).toBe(0);
});

test('a file crosses in pieces, and is read from the vault once', async () => {
  const bytes = await makePdf({ sizeBytes: 1.5 * MEGABYTE });
  const read = jest.fn(async () => bytes);
  const pieces: Buffer[] = [];
  webViews.answer.mockImplementation(async (_job, id, app) => {
    for (const offset of [0, MEGABYTE]) {
      pieces.push(Buffer.from((await app.readPiece(id, pdf.key, offset)).base64, 'base64'));
    }
    return { value: SIZES };
  });
  await outcomeOf(() => engine.sheetSizes({ ...pdf, read }));
  expect(Buffer.concat(pieces).equals(bytes)).toBe(true);
  expect(read).toHaveBeenCalledTimes(1);
});

test('a job outlives a web view that the system ends', async () => {
  webViews.answer.mockImplementationOnce(endProcess);
  expect(await outcomeOf(() => engine.sheetSizes(pdf))).toEqual(SIZES);
  expect(webViews.answer).toHaveBeenCalledTimes(2);
});

test.each([
  ['ends', endProcess],
  ['hangs', never],
])('a job that %s the web view twice fails, and the next job works', async (_how, answer) => {
  jest.useFakeTimers();
  webViews.answer.mockImplementationOnce(answer).mockImplementationOnce(answer);
  expect(await outcomeOf(() => engine.sheetSizes(pdf))).toBe('engine-failed');
  expect(await outcomeOf(() => engine.sheetSizes(pdf))).toEqual(SIZES);
});

test('a job is not tried again once the vault has locked', async () => {
  webViews.answer.mockImplementationOnce(() => engine.forget().then(never));
  expect(await outcomeOf(() => engine.sheetSizes(pdf))).toBe('engine-failed');
  expect(webViews.answer).toHaveBeenCalledTimes(1);
});

test("a photo's thumbnail needs no web view, and leaves no plain copy", async () => {
  const photo = sourceOf(await makePhoto({ orientation: 6 }), { rotation: 90 });
  expect(await inspect(await engine.thumbnail(photo))).toMatchObject({
    width: 213,
    height: 320,
    corners: ['white', 'red', 'blue', 'white'],
  });
  expect(webViews.answer).not.toHaveBeenCalled();
  expect(readdirSync(join(disk.cache, 'ImageManipulator'))).toEqual([]);
  expect(unreleased.size).toBe(0);
});

test("a photo that the system can't decode goes to the web view", async () => {
  const heic = new Uint8Array(readFileSync('test/fixtures/engine/sideways.heic'));
  await outcomeOf(() => engine.thumbnail(sourceOf(heic, { mime: 'image/heic' })));
  expect(webViews.answer.mock.calls[0]![0]).toMatchObject({ name: 'thumbnail' });
  expect(unreleased.size).toBe(0);
});
