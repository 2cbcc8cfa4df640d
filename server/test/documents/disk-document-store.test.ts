import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe } from "vitest";
import { createDiskDocumentStore } from "../../src/documents/disk-document-store";
import { declareDocumentStoreTests } from "../support/document-store-contract";

const rootDirectory = await mkdtemp(join(tmpdir(), "pisca-documents-"));

afterAll(() => rm(rootDirectory, { recursive: true }));

describe("disk document store", () => {
  declareDocumentStoreTests(createDiskDocumentStore(rootDirectory));
});
