/** `inactive` is iOS's app switcher, or a window that lost focus. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Clock {
  now(): Date;
}

export interface SystemPorts {
  clock: Clock;
  /** The owner's BCP 47 language tags, the preferred one first. */
  locales(): string[];
  /** Returns the function that stops listening. */
  onPresence(listener: (presence: Presence) => void): () => void;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSystemSettings?(): Promise<void>;
}
