import { getLocales } from 'expo-localization';

import type { SystemPorts } from '@/model/ports/system';

import { version } from '../../../package.json';
import { host } from './host';

export const systemPorts: SystemPorts = {
  appVersion: version,
  clock: { now: () => new Date() },
  locales: () => getLocales().map((locale) => locale.languageTag),
  ...host,
};
