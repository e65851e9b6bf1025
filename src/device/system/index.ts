import { getLocales } from 'expo-localization';

import type { SystemPorts } from '@/model/ports/system';

import { host } from './host';

export const systemPorts: SystemPorts = {
  clock: { now: () => new Date() },
  locales: () => getLocales().map((locale) => locale.languageTag),
  ...host,
};
