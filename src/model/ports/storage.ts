import type { Bytes } from '../bytes';

/** No BLOBs: expo-sqlite's browser build corrupts them in a query of several rows. */
export type SqlValue = string | number | null;

/** One connection. A write that finds no room throws `disk-full`. */
export interface Database {
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

/** The app's private folder, which is flat. A write that finds no room throws `disk-full`. */
export interface Files {
  write(name: string, bytes: Bytes): Promise<void>;
  /** Gives `undefined` where there is no such file. */
  read(name: string): Promise<Bytes | undefined>;
  /** Does nothing where there is no such file. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  freeBytes(): Promise<number>;
}

/** AES-256-GCM under one key. Sealed bytes are the ciphertext followed by its 16-byte tag. */
export interface Cipher {
  encrypt(nonce: Bytes, plain: Bytes, additionalData: Bytes): Promise<Bytes>;
  /** Gives `undefined` where the tag does not match. */
  decrypt(nonce: Bytes, sealed: Bytes, additionalData: Bytes): Promise<Bytes | undefined>;
}

export interface Crypto {
  randomBytes(length: number): Bytes;
  /** A version 4 UUID in lower case. */
  randomId(): string;
  cipher(key: Bytes): Promise<Cipher>;
  /** PBKDF2-HMAC-SHA-512. */
  deriveKey(secret: Bytes, salt: Bytes, iterations: number, length: number): Promise<Bytes>;
  /** In hexadecimal. */
  sha256(bytes: Bytes): Promise<string>;
}

/** The platform's own conversions: a phone has no JIT, so a loop over bytes is slow there. */
export interface Encoding {
  toBase64(bytes: Bytes): string;
  fromBase64(text: string): Bytes;
  encodeUtf8(text: string): Bytes;
  decodeUtf8(bytes: Bytes): string;
}

export interface StoragePorts {
  /** In a browser, throws `open-in-another-tab` while another tab has the vault. */
  openDatabase(): Promise<Database>;
  /** Makes the other tab give the vault up. `openDatabase` then succeeds. */
  takeOver?(): Promise<void>;
  /** Removes the closed database and every file. */
  eraseStorage(): Promise<void>;
  files: Files;
  crypto: Crypto;
  encoding: Encoding;
}

export interface ScratchPorts {
  /** Storage apart from the vault's, which the self-check may fill and erase. */
  scratchStorage: StoragePorts;
}
