/** The source of the bundled reference dataset. */
export interface ReferenceLoader {
  /** Resolves to the dataset's JSON, or to null if the app has none. Rejects on an I/O failure. */
  get(): Promise<string | null>;
}
