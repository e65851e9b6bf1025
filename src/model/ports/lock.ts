/** The device's secure store, for small values. Names match `[\w.-]+`. */
export interface Secrets {
  read(name: string): Promise<string | undefined>;
  write(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface LockPorts {
  secrets: Secrets;
}
