import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { DocumentStore } from "./document-store";

export function createDiskDocumentStore(rootDirectory: string): DocumentStore {
  return {
    async write(storagePath, content) {
      const filePath = join(rootDirectory, storagePath);
      await mkdir(dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, content, { mode: 0o600, flush: true });
    },
    read: (storagePath) => readFile(join(rootDirectory, storagePath)),
    remove: (storagePath) => rm(join(rootDirectory, storagePath), { force: true }),
  };
}
