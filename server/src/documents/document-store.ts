export interface DocumentStore {
  write(storagePath: string, content: Buffer): Promise<void>;
  read(storagePath: string): Promise<Buffer>;
  /** Succeeds when `storagePath` does not exist. */
  remove(storagePath: string): Promise<void>;
}
