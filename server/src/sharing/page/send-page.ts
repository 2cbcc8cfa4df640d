import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Request, Response } from "express";
import { type Locale, localeSchema } from "../../core/validation/common-schemas";
import type { SharedJob } from "../shared-job";
import { REFRESH_SCRIPT } from "./refresh-script";
import { renderSharePage } from "./render-page";
import { STYLES } from "./styles";

const FONT_PATH = createRequire(import.meta.url).resolve(
  "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2",
);

function formatHashSource(inlineCode: string): string {
  return `'sha256-${createHash("sha256").update(inlineCode).digest("base64")}'`;
}

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${formatHashSource(REFRESH_SCRIPT)}`,
  `style-src ${formatHashSource(STYLES)}`,
  "connect-src 'self'",
  "font-src 'self'",
  "img-src data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join("; ");

/** `lang` comes from the page's own language link and overrides Accept-Language. */
export function selectPageLocale(request: Request, lang: string | undefined): Locale {
  const preferredLocale = request.acceptsLanguages("pt", "en") === "en" ? "en" : "pt-BR";
  return localeSchema.catch(preferredLocale).parse(lang);
}

export function sendSharePage(response: Response, job: SharedJob | null, locale: Locale): void {
  // The URL is the secret, so it must reach no cache, search index or linked site.
  response.set({
    "Cache-Control": "no-store",
    "Content-Language": locale,
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
  });
  response
    .status(job ? 200 : 404)
    .type("html")
    .send(renderSharePage(job, locale));
}

export async function sendFont(response: Response): Promise<void> {
  response
    .set("Cache-Control", "public, max-age=2592000")
    .type("woff2")
    .send(await readFile(FONT_PATH));
}
