/** The colors are those of the app's Gala theme. */
export const STYLESHEET = `
:root {
  color-scheme: dark;
  --background: #080A16;
  --background-glow: #262050;
  --surface: #14172A;
  --surface-raised: #1E2239;
  --border: #2B2F4A;
  --text: #F7F4EA;
  --text-muted: #A9ACC2;
  --accent: #F0CB72;
  --on-accent: #1A1404;
  --rim-light: #FBE7A8;
}
* { box-sizing: border-box; margin: 0; }
html { background: var(--background); }
body {
  display: grid;
  place-items: center;
  min-height: 100svh;
  padding: 24px 20px;
  color: var(--text);
  background:
    linear-gradient(#0000 35%, var(--background) 90%),
    conic-gradient(from 160deg at 50% -160px, #0000, #F0CB7214 12deg 28deg, #0000 40deg),
    radial-gradient(640px 520px at 50% 26%, var(--background-glow), #0000);
  font: 1rem/1.45 system-ui, Roboto, sans-serif;
  text-align: center;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; width: 100%; max-width: 380px; }
header, .details { display: grid; grid-template-columns: minmax(0, 1fr); gap: 8px; }
.content { display: grid; grid-template-columns: minmax(0, 1fr); gap: 20px; }
svg { width: clamp(140px, 34svh, 280px); justify-self: center; overflow: visible; }
h1 { font-size: 2rem; line-height: 1.2; letter-spacing: -0.02em; overflow-wrap: anywhere; text-wrap: balance; }
h1.long { font-size: 1.5rem; }
p { color: var(--text-muted); text-wrap: balance; }
.label { font-size: 0.75rem; font-weight: 700; letter-spacing: 0.16em; text-transform: uppercase; }
.brand { color: var(--accent); }
.hint { font-size: 0.875rem; }
.details { gap: 4px; padding: 16px; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }
.code { color: var(--text); font-size: 1.875rem; font-weight: 800; letter-spacing: 0.12em; -webkit-user-select: all; user-select: all; }
.stores { display: flex; flex-wrap: wrap; gap: 10px; }
.stores p { width: 100%; }
.button {
  display: grid;
  flex: 1 1 7rem;
  place-items: center;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 32px;
  color: var(--text);
  background: var(--surface-raised);
  font-weight: 600;
  text-decoration: none;
  transition: scale 120ms, filter 120ms;
}
.button.primary {
  min-height: 58px;
  border: 0;
  color: var(--on-accent);
  background: linear-gradient(var(--rim-light), var(--accent) 70%);
  box-shadow: 0 8px 32px #F0CB7238;
  font-size: 1.125rem;
  font-weight: 700;
}
.button:hover { filter: brightness(1.08); }
.button:active { scale: 0.97; }
.button:focus-visible { outline: 2px solid var(--text); outline-offset: 3px; }
@media (min-width: 720px) and (orientation: landscape) {
  body { background: radial-gradient(720px 560px at calc(50% - 200px) 50%, var(--background-glow), #0000); }
  main { grid-template-columns: repeat(2, minmax(0, 1fr)); align-items: center; gap: 64px; max-width: 840px; }
  svg { width: min(100%, 76svh); }
}
@media (prefers-reduced-motion: reduce) { .button { transition: none; } }
`;
