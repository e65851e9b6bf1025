import type { ResourceKey } from 'i18next';

/** The languages beside English, by their ISO 639 code. Only the owner's own is loaded. */
export const TRANSLATIONS: Partial<Record<string, () => Promise<{ default: ResourceKey }>>> = {
  de: () => import('./de.json'),
  es: () => import('./es.json'),
  ru: () => import('./ru.json'),
};
