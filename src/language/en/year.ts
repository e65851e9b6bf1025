export const year = { title: 'Year ahead' } as const;
