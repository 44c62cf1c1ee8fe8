/** Stores immutable files by a key that the server generates. */
export interface MediaStorage {
  writeFile(key: string, contents: Buffer): Promise<void>;
  /** Resolves to undefined when no file has the key. */
  readFile(key: string): Promise<Buffer | undefined>;
  deleteFile(key: string): Promise<void>;
}
