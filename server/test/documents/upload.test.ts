import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { DAY_MS } from "../../src/core/clock";
import { MAX_DAILY_UPLOAD_COUNT } from "../../src/documents/documents";
import { MAX_UPLOAD_BYTES } from "../../src/documents/parse-upload";
import { MAX_OUTPUT_SIDE_PIXELS } from "../../src/documents/reencode-image";
import { createImage, createTestDocument, listStoredFiles, uploadFile } from "../support/documents";
import { server } from "../support/test-server";
import { createTestDriver, createTestUser, type TestUser } from "../support/users";

const jpeg = await createImage(400, 400).jpeg().toBuffer();

function createUploader() {
  return createTestUser({ role: "professional" });
}

async function getStoredMetadata(content: Buffer) {
  const user = await createUploader();
  const documentId = await createTestDocument(user, "licence", content);
  const response = await user.get(`/documents/${documentId}`).expect(200);
  return sharp(response.body).metadata();
}

function uploadInParallel(user: TestUser, uploadCount: number) {
  return Promise.all(Array.from({ length: uploadCount }, () => uploadFile(user, "truck_photo")));
}

describe("POST /documents", () => {
  it.each(["jpeg", "png", "webp"] as const)("stores a %s image as JPEG", async (format) => {
    const metadata = await getStoredMetadata(await createImage().toFormat(format).toBuffer());

    expect(metadata.format).toBe("jpeg");
  });

  it("removes EXIF", async () => {
    const photo = createImage().withExif({ IFD3: { GPSLatitude: "23/1 33/1 41/1" } });

    const metadata = await getStoredMetadata(await photo.jpeg().toBuffer());

    expect(metadata.exif).toBeUndefined();
  });

  it("applies the EXIF orientation to the pixels", async () => {
    const photo = createImage(32, 16).withMetadata({ orientation: 6 });

    const metadata = await getStoredMetadata(await photo.jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: 16, height: 32 });
  });

  it("scales a large photo down", async () => {
    const metadata = await getStoredMetadata(await createImage(4096, 1024).jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: MAX_OUTPUT_SIDE_PIXELS, height: 512 });
  });

  it.each([
    ["text", () => Buffer.from("not an image")],
    ["an empty file", () => Buffer.alloc(0)],
    ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a GIF", () => createImage().gif().toBuffer()],
    ["a JPEG cut in its header", () => jpeg.subarray(0, 20)],
    ["a JPEG cut in its pixels", () => jpeg.subarray(0, jpeg.length - 300)],
  ])("returns 415 for %s named photo.jpg", async (_description, createContent) => {
    const response = await uploadFile(await createUploader(), "licence", await createContent());

    expect(response).toMatchObject({ status: 415, body: { code: "unsupported_image" } });
  });

  it.each([
    [MAX_UPLOAD_BYTES, 201],
    [MAX_UPLOAD_BYTES + 1, 413],
  ])("answers a file of %i bytes with %i", async (byteCount, expectedStatus) => {
    const paddedJpeg = Buffer.concat([jpeg], byteCount);

    const response = await uploadFile(await createUploader(), "licence", paddedJpeg);

    expect(response.status).toBe(expectedStatus);
  });

  it("returns 413 for a small file that expands to 64 megapixels", async () => {
    const content = await createImage(8000, 8000).png().toBuffer();

    const response = await uploadFile(await createUploader(), "licence", content);

    expect(response).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining("pixels") },
    });
  });

  it("stores nothing for a refused upload", async () => {
    await uploadFile(await createUploader(), "licence", Buffer.from("not an image"));

    expect(await listStoredFiles()).toEqual([]);
  });

  it("names a missing file and an unknown kind", async () => {
    const user = await createUploader();

    const response = await user.post("/documents").field("kind", "passport");

    expect(response.body.fields).toEqual({ kind: "invalid", file: "required" });
  });

  it.each(["multipart/form-data", "multipart/form-data; boundary=x", "text/plain"])(
    "returns 400 for a malformed body of type %s",
    async (contentType) => {
      const user = await createUploader();

      const response = await user
        .post("/documents")
        .set("Content-Type", contentType)
        .send("--x\r\nbroken");

      expect(response.status).toBe(400);
    },
  );

  it("refuses an application document from a driver", async () => {
    const response = await uploadFile(await createTestDriver(), "licence");

    expect(response.status).toBe(403);
  });

  it("returns 429 past the daily limit, also for parallel uploads", async () => {
    const responses = await uploadInParallel(await createUploader(), MAX_DAILY_UPLOAD_COUNT + 2);

    expect(responses.filter((response) => response.status === 429)).toHaveLength(2);
  });

  it("accepts uploads again a day after the limit was reached", async () => {
    const user = await createUploader();
    await uploadInParallel(user, MAX_DAILY_UPLOAD_COUNT);
    await server.advanceClock(DAY_MS);

    const response = await uploadFile(user, "licence");

    expect(response.status).toBe(201);
  });
});
