import { S3 } from "@aws-sdk/client-s3";
import type { S3Config } from "../production-config";
import type { DocumentStore } from "./document-store";

const CONNECTION_TIMEOUT_MS = 3000;
const SOCKET_TIMEOUT_MS = 15_000;

export function createS3Client(config: S3Config): S3 {
  return new S3({
    endpoint: config.S3_ENDPOINT,
    // With the region, credentials and defaults mode given, the SDK queries no metadata service.
    region: config.S3_REGION,
    credentials: {
      accessKeyId: config.S3_ACCESS_KEY_ID,
      secretAccessKey: config.S3_SECRET_ACCESS_KEY,
    },
    defaultsMode: "standard",
    // Not every S3-compatible server supports bucket subdomains and trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

export function createS3DocumentStore(config: S3Config): DocumentStore {
  const client = createS3Client(config);
  const bucket = config.S3_BUCKET;
  return {
    async write(storagePath, content) {
      await client.putObject({ Bucket: bucket, Key: storagePath, Body: content });
    },
    async read(storagePath) {
      const { Body } = await client.getObject({ Bucket: bucket, Key: storagePath });
      if (!Body) throw new Error(`Object ${storagePath} has no body`);
      return Buffer.from(await Body.transformToByteArray());
    },
    async remove(storagePath) {
      await client.deleteObject({ Bucket: bucket, Key: storagePath });
    },
  };
}
