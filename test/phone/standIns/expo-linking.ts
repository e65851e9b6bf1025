type Listener = (event: { url: string }) => void;

export const linkListeners = new Set<Listener>();

export function addEventListener(_type: 'url', listener: Listener) {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
}

/** The link that started the app, on iOS. Android's is asked of React Native. */
export const getLinkingURL = jest.fn((): string | null => null);

export const createURL = (path: string) => `expiryvault://${path}`;
