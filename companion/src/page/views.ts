import { basename } from "node:path";
import type { Device } from "../config";
import type { CodeState } from "../pairing/code";
import type { FolderProblem } from "../sounds/folders";
import { html, type Html } from "./html";
import type { Texts } from "./texts";

interface Removal {
  action: string;
  verb: string;
  value: string;
}

const row = (title: string, detail: Html, { action, verb, value }: Removal) => html`
  <li class="row">
    <div><strong>${title}</strong>${detail}</div>
    <form method="post" action="${action}">
      <button name="value" value="${value}" aria-label="${verb}: ${title}">${verb}</button>
    </form>
  </li>
`;

const emptyRow = (text: string) => html`<li class="row"><small>${text}</small></li>`;

interface PairingFacts {
  code: CodeState;
  now: number;
  addresses: string[];
  devices: Device[];
}

function codeView(t: Texts, { code, now, addresses }: PairingFacts) {
  if (code.phase !== "open")
    return html`
      <p>${t.noCode[code.phase]}</p>
      <form method="post" action="/page/code"><button class="primary">${t.newCode}</button></form>
    `;
  return html`
    <p>${t.pairSteps}</p>
    <p class="code" translate="no">${[...code.code].map((digit) => html`<span>${digit}</span>`)}</p>
    <small>${t.validFor(Math.ceil((code.expiresAt - now) / 60_000))}</small>
    ${addresses.length > 0 && html`<small>${t.address} ${addresses.map((address) => html`<span class="address">${address}</span>`)}</small>`}
  `;
}

export function pairingView(t: Texts, facts: PairingFacts) {
  const dates = new Intl.DateTimeFormat(t.language, { dateStyle: "medium", timeStyle: "short" });
  const rows = facts.devices.map(({ id, name, pairedAt }) =>
    row(name, html`<small>${t.pairedOn(dates.format(new Date(pairedAt)))}</small>`, {
      action: "/page/devices/revoke",
      verb: t.revoke,
      value: id,
    }),
  );
  return html`
    <h2>${t.pairTitle}</h2>
    <div class="group pairing">${codeView(t, facts)}</div>
    <h2>${t.devicesTitle}</h2>
    <ul class="group">
      ${rows.length > 0 ? rows : emptyRow(t.noDevices)}
    </ul>
  `;
}

export interface RefusedFolder {
  typed: string;
  problem: FolderProblem;
}

export function foldersView(t: Texts, folders: { path: string; exists: boolean }[], refused?: RefusedFolder) {
  const rows = folders.map(({ path, exists }) =>
    row(
      basename(path) || path,
      html`<small>${path}</small>${!exists && html`<small class="problem">${t.folderMissing}</small>`}`,
      { action: "/page/folders/remove", verb: t.remove, value: path },
    ),
  );
  return html`
    <h2>${t.foldersTitle}</h2>
    <ul class="group">
      ${rows.length > 0 ? rows : emptyRow(t.noFolders)}
      <li class="row">
        <form class="adding" method="post" action="/#folder">
          <label for="folder">${t.folderLabel}</label>
          <div>
            <input
              id="folder"
              name="value"
              value="${refused?.typed}"
              placeholder="${t.folderHint}"
              aria-invalid="${String(Boolean(refused))}"
              autocomplete="off"
              spellcheck="false"
              required
            />
            <button class="primary">${t.allow}</button>
          </div>
          ${refused && html`<small class="problem" role="alert">${t.folderProblems[refused.problem]}</small>`}
        </form>
      </li>
    </ul>
    <small class="note">${t.foldersNote}</small>
  `;
}

export const pageView = (t: Texts, name: string, keptAside: string | null, live: Html, folders: Html) => html`
  <!doctype html>
  <html lang="${t.language}">
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Scenelamp Companion</title>
      <link rel="icon" href="/page/mark.svg" />
      <link rel="stylesheet" href="/page/style.css" />
      <script type="module" src="/page/live.js"></script>
    </head>
    <body>
      <header>
        <img src="/page/mark.svg" alt="" width="56" height="56" />
        <div>
          <h1>Scenelamp Companion</h1>
          <small class="running">${t.running(name)}</small>
          <small class="stopped problem">${t.stopped}</small>
        </div>
      </header>
      <main>
        ${keptAside && html`<p class="group notice problem">${t.keptAside(keptAside)}</p>`}
        <div id="live">${live}</div>
        ${folders}
      </main>
      <footer><small>${t.footer}</small><small class="note">${t.independent}</small></footer>
    </body>
  </html>
`;
