import { getLocales } from 'expo-localization';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { adPorts } from '@/device/ads';
import { yandexAds } from '@/device/ads/yandex';

const { YandexMobileAds: library, YandexAppOpenAdModule: appOpen } = NativeModules;
const startsOnImport = library.initializeSdk.mock.calls.length;

const report = (event) =>
  DeviceEventEmitter.emit(`RNYandexMobileAds-AppOpen-${event}`, { adId: 'ad' });
const livingIn = (regionCode) => jest.mocked(getLocales).mockReturnValueOnce([{ regionCode }]);

async function showing() {
  const ads = yandexAds('unit');
  await ads.load('granted');
  const ended = jest.fn();
  void ads.show().then(ended);
  await jest.advanceTimersByTimeAsync(0);
  return ended;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('the library starts at the first load, after it has the answer, and gets the unit alone', async () => {
  expect(startsOnImport).toBe(0);

  expect(await adPorts.ads.load('granted')).toEqual({ ok: true });

  expect(library.setUserConsent.mock.calls).toEqual([[true]]);
  expect(library.setLocationConsent.mock.calls).toEqual([[false]]);
  const order = [library.setUserConsent, library.initializeSdk, appOpen.loadAd].map(
    (call) => call.mock.invocationCallOrder[0],
  );
  expect(order).toEqual([...order].sort((a, b) => a - b));
  expect(appOpen.loadAd.mock.calls[0][1]).toEqual({
    _adUnitId: 'demo-appopenad-yandex',
    _parameters: { plugin_type: 'react-native', plugin_version: '8.0.0' },
  });
});

test.each(['DE', 'NO', 'CH'])('after Decline in %s the ad is not personalized', async (region) => {
  livingIn(region);
  expect(await yandexAds('unit').load('denied')).toEqual({ ok: true });
  expect(library.setUserConsent.mock.calls).toEqual([[false]]);
});

test.each(['GB', 'US', null])('after Decline in %s the library never starts', async (region) => {
  livingIn(region);
  expect(await yandexAds('unit').load('denied')).toEqual({ ok: false, code: 'declined' });
  expect(library.initializeSdk).not.toHaveBeenCalled();
  expect(appOpen.newLoader).not.toHaveBeenCalled();
});

test.each(['newLoader', 'loadAd'])('a refusal of %s is a result, not an error', async (call) => {
  appOpen[call].mockRejectedValueOnce(Object.assign(new Error('No fill'), { code: '1' }));
  expect(await yandexAds('unit').load('granted')).toEqual({ ok: false, code: '1' });
});

test("an ad ends when it is dismissed, though the library's show() never resolves", async () => {
  const ended = await showing();
  report('onAdShown');
  await jest.advanceTimersByTimeAsync(30_000);
  expect(ended).not.toHaveBeenCalled();

  report('onAdDismissed');
  await jest.advanceTimersByTimeAsync(0);
  expect(ended).toHaveBeenCalled();
});

test('an ad that fails to show ends at once, by an event or by a rejection', async () => {
  const failed = await showing();
  report('onAdFailedToShow');
  await jest.advanceTimersByTimeAsync(0);
  expect(failed).toHaveBeenCalled();

  appOpen.showAd.mockRejectedValueOnce(new Error('Current activity is null'));
  expect(await showing()).toHaveBeenCalled();
});

test('a library that falls silent holds nothing up', async () => {
  const neverAppeared = await showing();
  await jest.advanceTimersByTimeAsync(5000);
  expect(neverAppeared).toHaveBeenCalled();

  const neverDismissed = await showing();
  report('onAdShown');
  await jest.advanceTimersByTimeAsync(120_000);
  expect(neverDismissed).toHaveBeenCalled();
});
