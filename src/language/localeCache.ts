import { currentLocale } from './translator';

type LocaleCache<Value> = (key: string, create: () => Value) => Value;

/** Caches values for each locale. It never evicts, so the keys must come from a small set. */
export function createLocaleCache<Value>(): LocaleCache<Value> {
  const values = new Map<string, Value>();
  return (key, create) => {
    const localeKey = `${currentLocale()} ${key}`;
    const value = values.get(localeKey) ?? create();
    values.set(localeKey, value);
    return value;
  };
}

/** For messages in a list's rows, where i18next's lookup would be a tenth of the render time. */
export const getCachedMessage = createLocaleCache<string>();
