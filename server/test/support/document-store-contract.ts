import { randomBytes, randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import type { DocumentStore } from "../../src/documents/document-store";

const PHOTO_SIZE_BYTES = 3 * 1024 * 1024;

/** Declares the tests that every DocumentStore must pass. */
export function declareDocumentStoreTests(store: DocumentStore) {
  async function writeDocument() {
    const document = { path: `${randomUUID()}/photo.jpg`, content: randomBytes(PHOTO_SIZE_BYTES) };
    await store.write(document.path, document.content);
    return document;
  }

  it("reads the bytes that were written", async () => {
    const { path, content } = await writeDocument();

    const storedContent = await store.read(path);

    expect(storedContent.equals(content)).toBe(true);
  });

  it("rejects the read of a removed document", async () => {
    const { path } = await writeDocument();

    await store.remove(path);

    await expect(store.read(path)).rejects.toThrow();
  });

  it("accepts the removal of a missing document", async () => {
    await expect(store.remove("missing/photo.jpg")).resolves.toBeUndefined();
  });
}
