/** The colours, sizes and radii of the phone app's theme. */
export const STYLES = `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(fonts/inter.woff2); }

:root {
  color-scheme: dark light;
  --background: #111315; --surface: #1c1f22; --surface-variant: #2a2e33; --outline: #303338;
  --on-surface: #f3f4f6; --on-surface-variant: #b4b9c1;
  --primary: #ff6a00; --on-primary: #1a0e00; --primary-text: #ff8533;
  --success: #34d399; --warning: #fbbf24;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #fafafa; --surface: #ffffff; --surface-variant: #f0f1f3; --outline: #e5e7eb;
    --on-surface: #1a1a1a; --on-surface-variant: #5f6672;
    --primary-text: #b84700; --success: #047857; --warning: #a15c07;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; gap: 16px; max-width: 480px; min-height: 100dvh;
  margin: 0 auto; padding: 16px; background: var(--background); color: var(--on-surface);
  font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
svg { flex: none; width: 24px; height: 24px; fill: currentColor; }
a:focus-visible { outline: 2px solid var(--on-surface); outline-offset: 2px; }
a:active { opacity: 0.8; }

header { display: flex; align-items: center; gap: 10px; font-size: 1.375rem; font-weight: 700; }
header a {
  display: grid; place-items: center; min-height: 48px; margin-left: auto;
  color: var(--primary-text); font-size: 0.875rem; font-weight: 600; text-decoration: none;
}
.logo {
  display: grid; place-items: center; width: 40px; height: 40px; border-radius: 10px;
  background: var(--primary); color: var(--on-primary);
}
.connection-notice {
  padding: 12px 16px; border: 1px solid; border-radius: 14px;
  color: var(--warning); font-size: 0.875rem; font-weight: 600;
}

main { display: flex; flex: 1; flex-direction: column; gap: 12px; }
.summary { display: grid; flex: 1; place-content: center; justify-items: center; gap: 8px; padding: 16px 0 24px; text-align: center; }
.summary h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
.summary p { color: var(--on-surface-variant); text-wrap: balance; }
.tile { display: grid; place-items: center; width: 88px; height: 88px; margin-bottom: 8px; border-radius: 24px; }
.tile svg { width: 48px; height: 48px; }
.pill { padding: 4px 12px; border-radius: 24px; font-size: 0.875rem; font-weight: 600; }
.tone-primary { background: #ff6a0024; color: var(--primary-text); }
.tone-success { background: #10b98124; color: var(--success); }
.tone-neutral { background: var(--surface-variant); color: var(--on-surface-variant); }

.card { padding: 16px; border: 1px solid var(--outline); border-radius: 16px; background: var(--surface); }
.timeline { display: flex; margin: 0 -8px 12px; padding: 0; letter-spacing: -0.01em; list-style: none; }
.timeline li {
  position: relative; display: grid; flex: 1; align-content: start; justify-items: center; gap: 6px;
  color: var(--on-surface-variant); font-size: 0.75rem; text-align: center;
}
.timeline li + li::before {
  position: absolute; top: 13px; right: calc(50% + 18px); width: calc(100% - 36px); height: 2px;
  background: var(--outline); content: "";
}
.timeline li.reached::before { background: var(--primary); }
.timeline [aria-current] { color: var(--on-surface); font-weight: 600; }
.step { display: grid; place-items: center; width: 1.75rem; height: 1.75rem; border-radius: 50%; font-weight: 700; }
.step svg { width: 1rem; height: 1rem; }
[aria-current] .step { background: var(--primary); color: var(--on-primary); }
@media (max-width: 22em) {
  .timeline { flex-direction: column; gap: 8px; margin-inline: 16px; }
  .timeline li { display: flex; align-items: center; gap: 12px; font-size: 0.875rem; }
  .timeline li + li::before { content: none; }
}

.company { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
.company > div { flex: 1 1 9rem; }
.company h2 { font-size: 1.125rem; font-weight: 600; line-height: 1.25; }
.caption { color: var(--on-surface-variant); font-size: 0.875rem; }
.plate {
  overflow: hidden; border: 1px solid #9ca3af; border-radius: 6px; background: #d1d5db; color: #111315;
  font-size: 1.125rem; font-weight: 700; letter-spacing: 0.05em; text-align: center;
}
.plate.mercosul { background: #ffffff; }
.plate small { display: block; background: #003399; color: #ffffff; font-size: 0.5rem; letter-spacing: 0.2em; }
.plate span { display: block; padding: 2px 10px; }

.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 54px; padding: 8px 16px;
  border-radius: 14px; background: var(--primary); color: var(--on-primary); font-weight: 600; text-decoration: none;
}
.position-age { margin-top: 4px; font-variant-numeric: tabular-nums; text-align: center; }
.position-age::before { display: inline-block; width: 8px; height: 8px; margin-right: 8px; border-radius: 50%; background: var(--success); content: ""; }
.position-age.stale::before { background: var(--warning); }
footer { text-align: center; }
footer a { display: inline-block; padding: 14px 12px 14px 0; color: var(--primary-text); font-weight: 600; }
`;
