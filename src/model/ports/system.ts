/** `inactive` is iOS's app switcher. A browser never reports it: a window out of focus is still read. */
export type Presence = 'active' | 'inactive' | 'background';

export interface Clock {
  now(): Date;
}

/** What a browser can do for the app just now. */
export interface BrowserOffers {
  /** Shows the browser's own question about installing the app. */
  install?(): Promise<void>;
  /** Restarts the app in a newer version, which is already downloaded. */
  update?(): void;
}

export interface Browser {
  /** Asks the browser never to clear the vault by itself, and says whether it agreed. */
  keepStorage(): Promise<boolean>;
  /** Gives the same object until something changes. */
  offers(): BrowserOffers;
  /** Returns the function that stops listening. */
  onOffers(listener: () => void): () => void;
}

/** What the app runs in: a phone's system, or a browser. */
export interface HostPorts {
  /** Returns the function that stops listening. */
  onPresence(listener: (presence: Presence) => void): () => void;
  /** Opens this app's page in the system's settings. A browser has none. */
  openSystemSettings?(): Promise<void>;
  browser?: Browser;
  /** The system and its version, for a report of a fault. */
  describeHost(): string;
}

export interface SystemPorts extends HostPorts {
  appVersion: string;
  clock: Clock;
  /** The owner's BCP 47 language tags, the preferred one first. */
  locales(): string[];
}
