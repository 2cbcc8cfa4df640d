// Needs an S3-compatible server: S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.
import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { parseEnvironment } from "../../src/core/config";
import { createS3Client, createS3DocumentStore } from "../../src/documents/s3-document-store";
import { s3Schema } from "../../src/production-config";
import { declareDocumentStoreTests } from "../support/document-store-contract";

const bucket = { Bucket: `pisca-test-${randomUUID()}` };
const config = parseEnvironment(s3Schema, { ...process.env, S3_BUCKET: bucket.Bucket });
const client = createS3Client(config);

beforeAll(async () => {
  await client.createBucket(bucket);
});

afterAll(async () => {
  const { Contents: objects = [] } = await client.listObjectsV2(bucket);
  for (const { Key } of objects) await client.deleteObject({ ...bucket, Key });
  await client.deleteBucket(bucket);
});

describe("S3 document store", () => {
  declareDocumentStoreTests(createS3DocumentStore(config));

  it("rejects a write with an incorrect secret key", async () => {
    const store = createS3DocumentStore({ ...config, S3_SECRET_ACCESS_KEY: "incorrect" });

    await expect(store.write("photo.jpg", Buffer.from("photo"))).rejects.toThrow(/signature/i);
  });
});
