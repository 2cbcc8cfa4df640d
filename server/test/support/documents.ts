import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { server } from "./test-server";
import type { TestUser } from "./users";

export function createImage(width = 32, height = 16) {
  return sharp({ create: { width, height, channels: 3, background: "orange" } });
}

const JPEG_CONTENT = await createImage().jpeg().toBuffer();

export function uploadFile(user: TestUser, kind: string, content: Buffer = JPEG_CONTENT) {
  return user.post("/documents").field("kind", kind).attach("file", content, "photo.jpg");
}

/** Returns the id of the uploaded document. */
export async function createTestDocument(
  user: TestUser,
  kind: string,
  content?: Buffer,
): Promise<string> {
  const response = await uploadFile(user, kind, content).expect(201);
  return response.body.id;
}

export async function listStoredFiles() {
  if (!existsSync(server.storageDirectory)) return [];
  const entries = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}
