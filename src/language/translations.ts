import type { ResourceKey } from 'i18next';

/**
 * The languages beside English, by their ISO 639 code. Each is a folder shaped like `en/`,
 * fetched with `import()` so that only the owner's language is loaded.
 */
export const TRANSLATIONS: Partial<Record<string, () => Promise<ResourceKey>>> = {};
