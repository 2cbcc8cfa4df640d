const BANNER_DURATION_MS = 12_000;

/** Stands in for the phone's own notification banner. */
export function showBanner(text: string): void {
  const banner = Object.assign(document.createElement("div"), {
    className: "system-banner",
    textContent: text,
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  console.info(text);
}
