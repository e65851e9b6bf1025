import { NativeModules } from 'react-native';

// Only the native half stands in. The package's own JavaScript runs on top of it.
Object.assign(NativeModules, {
  YandexMobileAds: {
    setUserConsent: jest.fn(),
    setLocationConsent: jest.fn(),
    initializeSdk: jest.fn(async () => {}),
  },
  YandexAppOpenAdModule: {
    newLoader: jest.fn(async () => 'loader'),
    loadAd: jest.fn(async () => ({ adId: 'ad' })),
    showAd: jest.fn(() => new Promise(() => {})),
  },
  YandexEventEmitter: { addListener() {}, removeListeners() {} },
});

export const { AppOpenAdLoader, MobileAds } = jest.requireActual('yandex-mobile-ads');
