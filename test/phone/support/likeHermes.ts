// Takes away what Node has and a phone lacks, so that code which needs it fails here too.
const MISSING = [
  [globalThis, 'crypto CompressionStream DecompressionStream FinalizationRegistry'],
  [Intl, 'DisplayNames ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [ArrayBuffer.prototype, 'resize transfer transferToFixedLength'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [Promise, 'try withResolvers'],
  [Set.prototype, 'union intersection difference isSubsetOf isSupersetOf isDisjointFrom'],
  [String.prototype, 'isWellFormed toWellFormed'],
] as const;

for (const [holder, names] of MISSING) for (const name of names.split(' ')) delete holder[name];

// React Native's own Blob, Response and AbortController do less than Node's. Expo replaces its URL.
const { URL, URLSearchParams } = globalThis;
jest.requireActual('react-native/Libraries/Core/setUpXHR');
Object.assign(globalThis, { URL, URLSearchParams });
