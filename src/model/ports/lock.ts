import type { Bytes } from '../bytes';

/** The device's secure store, for small values. Names match `[\w.-]+`. */
export interface Secrets {
  read(name: string): Promise<string | undefined>;
  /** A stop in mid-write leaves the old value or the new. Afterwards the old one is gone. */
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** Set where a copy of the app's files holds the store too, so that every PIN can be tried. */
  copyable?: true;
}

export type BiometricKind = 'face' | 'fingerprint' | 'other';

/** A second copy of the vault key, which the system releases only after its own prompt. */
export interface Biometrics {
  /** Gives `undefined` where the device has none enrolled. */
  enrolled(): Promise<BiometricKind | undefined>;
  /** Prompts first. Rejects where the owner or the system refuses. */
  keep(key: Bytes, prompt: { title: string; cancel: string }): Promise<void>;
  /** Rejects where the prompt fails. Gives `undefined` where the copy is gone for good. */
  release(title: string): Promise<Bytes | undefined>;
  forget(): Promise<void>;
}

export interface LockHostPorts {
  /** Removes what pickers, the camera, viewers and sharing left unsealed. A browser leaves none. */
  removePlainCopies?(): Promise<void>;
  /** Has the system blank the app's picture in its switcher from now on. */
  hideFromSwitcher?(): Promise<void>;
  /** Reports a keyboard's digits, `Backspace` and `Enter`. Returns the function that stops it. */
  onPadKey?(listener: (key: string) => void): () => void;
}

export interface LockPorts extends LockHostPorts {
  secrets: Secrets;
  biometrics?: Biometrics;
  /** Milliseconds on a clock that can't be set. It may stand still while the device sleeps. */
  uptime(): number;
}
