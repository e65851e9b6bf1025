export const setStringAsync = jest.fn(async (_text: string) => true);
