import { palettes, type Palette } from "@scenelamp/contract/palette";

const variables = (palette: Palette) =>
  Object.entries(palette)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(" ");

const STYLE = `
:root { color-scheme: light dark; ${variables(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }
* { box-sizing: border-box; margin: 0; }
body { max-width: 680px; margin: auto; padding: 40px 16px; background: var(--page); color: var(--ink);
  font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 16px; }
h1 { font-size: 22px; line-height: 1.2; }
h2 { margin: 24px 4px 8px; color: var(--quiet); font-size: 12px; letter-spacing: 0.6px; text-transform: uppercase; }
small { display: block; color: var(--quiet); font-size: 14px; }
strong { font-weight: 600; }
footer { margin-top: 32px; text-align: center; text-wrap: balance; }
.running { color: var(--healthy); }
.running::before { content: "● "; }
.problem { color: var(--danger); }
.stopped, .is-stopped .running, .is-stopped .code { display: none; }
.is-stopped .stopped { display: block; }
.is-stopped main { opacity: 0.45; pointer-events: none; }
.group { padding: 0; border: 1px solid var(--line); border-radius: 16px; background: var(--panel); list-style: none; }
.notice { margin-top: 24px; padding: 12px 16px; }
.pairing { display: grid; justify-items: center; gap: 12px; padding: 24px; border-radius: 20px; text-align: center; }
.code { display: flex; gap: 6px; color: var(--accent); font-size: min(44px, 8vw); font-weight: 700; }
.code span { width: 1.3em; padding: 4px 0; border-radius: 12px; background: var(--well); }
.code span:nth-child(4) { margin-left: 12px; }
.address { display: inline-block; margin: 2px 0 2px 6px; padding: 2px 8px; border-radius: 8px; background: var(--well); color: var(--ink); }
.row { display: flex; align-items: center; gap: 12px; min-height: 64px; padding: 10px 16px; }
.row + .row { border-top: 1px solid var(--line); }
.row > :first-child { flex: 1; }
.note { margin: 8px 4px 0; font-size: 12px; }
.adding { display: grid; gap: 6px; padding: 4px 0 6px; }
.adding div { display: flex; flex-wrap: wrap; gap: 8px; }
label { color: var(--quiet); font-size: 14px; font-weight: 600; }
input, button { min-height: 44px; border-radius: 12px; font: inherit; }
.adding button { flex: 1; }
input { flex: 99 1 240px; min-width: 0; padding: 0 12px; border: 1px solid var(--line); background: var(--page); color: inherit; }
input::placeholder { color: var(--quiet); }
input[aria-invalid="true"] { border-color: var(--danger); }
button { padding: 0 16px; border: 0; background: var(--well); color: var(--ink); font-weight: 600; white-space: nowrap; cursor: pointer; }
button.primary { background: var(--accent); color: var(--onAccent); }
button:hover { filter: brightness(1.08); }
button:active { opacity: 0.6; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
`;

/** Keeps the code and the device list current, and leaves the folder form alone. */
const SCRIPT = `
const live = document.getElementById("live");
setInterval(async () => {
  const answer = await fetch("/page/pairing").catch(() => null);
  document.body.classList.toggle("is-stopped", !answer);
  if (!answer?.ok) return;
  const fresh = document.createElement("div");
  fresh.innerHTML = await answer.text();
  if (fresh.innerHTML.trim() !== live.innerHTML.trim()) live.replaceChildren(...fresh.childNodes);
}, 1500);
`;

const MARK = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
<rect width="24" height="24" rx="6" fill="${palettes.dark.well}"/>
<rect x="4.5" y="7.8" width="15" height="8.4" rx="1.8" fill="none" stroke="${palettes.dark.accent}" stroke-width="1.1"/>
<circle cx="16.6" cy="10.7" r="1.4" fill="${palettes.dark.program}"/>
</svg>`;

export const ASSETS = [
  { path: "/page/style.css", type: "text/css; charset=utf-8", content: STYLE },
  { path: "/page/live.js", type: "text/javascript; charset=utf-8", content: SCRIPT },
  { path: "/page/mark.svg", type: "image/svg+xml", content: MARK },
];
