import { Platform } from 'react-native';

import type { AdPorts } from '@/model/ports/ads';

import { yandexAds } from './yandex';

const DEMO_UNIT = 'demo-appopenad-yandex';

const releaseUnit =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_AD_UNIT_IOS
    : process.env.EXPO_PUBLIC_AD_UNIT_ANDROID;
const adUnitId = __DEV__ ? DEMO_UNIT : releaseUnit;

export const adPorts: AdPorts = adUnitId ? { ads: yandexAds(adUnitId) } : {};
