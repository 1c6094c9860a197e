/** Key-value storage. Every method rejects on an I/O failure. */
export interface Storage {
  /** Resolves to null if `key` has no value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
