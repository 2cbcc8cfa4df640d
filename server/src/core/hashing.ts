import { createHash, createHmac, randomBytes } from "node:crypto";

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}

/** For values with few possibilities, such as a code or a phone number, which a plain hash would reveal. */
export function hashWithSecret(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("base64url");
}
