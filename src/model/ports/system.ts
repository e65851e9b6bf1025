/** `inactive` is iOS's app switcher. A browser never reports it: a window out of focus is still read. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Clock {
  now(): Date;
}

/** What the app runs in: a phone's system, or a browser. */
export interface HostPorts {
  /** Returns the function that stops listening. */
  onPresence(listener: (presence: Presence) => void): () => void;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSystemSettings?(): Promise<void>;
}

export interface SystemPorts extends HostPorts {
  clock: Clock;
  /** The owner's BCP 47 language tags, the preferred one first. */
  locales(): string[];
}
