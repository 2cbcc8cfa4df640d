import { SECOND_MS } from "../../core/clock";

export const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Runs in the browser. Unlike a reload, a failed refresh keeps the last state on screen. */
export const REFRESH_SCRIPT = `
const connectionNotice = document.querySelector(".connection-notice");

function scheduleRefresh() {
  if (document.querySelector("main[data-live]")) setTimeout(refreshPage, ${REFRESH_INTERVAL_MS});
}

async function fetchPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout?.(${REFRESH_INTERVAL_MS}) });
  return new DOMParser().parseFromString(await response.text(), "text/html");
}

async function refreshPage() {
  const page = await fetchPage().catch(() => null);
  // The error page of a proxy has no #job.
  const content = page?.querySelector("#job");
  connectionNotice.hidden = Boolean(content);
  if (content) {
    const focusedId = document.activeElement.id;
    document.querySelector("#job").replaceWith(content);
    document.getElementById(focusedId)?.focus({ preventScroll: true });
    document.title = page.title;
  }
  scheduleRefresh();
}

scheduleRefresh();
`;
