export const getLocales = jest.fn(() => [
  { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' as string | null },
]);
