/* The colour roles, such as --page and --accent, are added from the app's palette by plugins/palette.ts. */
:root {
  color-scheme: light dark;
  --radius-control: 12px;
  --radius-panel: 16px;
  --radius-hero: 20px;
  --gutter: clamp(12px, 3.5vw, 24px);
  --header: 64px;
  --tab-bar: 0px;
  --lift: 0 16px 40px -12px rgb(20 12 4 / 0.45);
  scroll-padding-block: 80px 96px;
  -webkit-text-size-adjust: 100%;
}

:root[data-theme="light"] {
  color-scheme: light;
}

:root[data-theme="dark"] {
  color-scheme: dark;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

h1,
h2,
h3 {
  line-height: 1.2;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
textarea,
select,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button:enabled,
select,
summary {
  cursor: pointer;
}

svg {
  flex: none;
}

img {
  display: block;
  width: 100%;
  height: auto;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

::selection {
  background: var(--accent);
  color: var(--onAccent);
}

.quiet {
  color: var(--quiet);
}

.caption {
  color: var(--quiet);
  font-size: 0.875rem;
}

.overline {
  color: var(--quiet);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.oneLine {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: no-preference) {
  :root {
    scroll-behavior: smooth;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::backdrop {
    animation: none !important;
    transition: none !important;
  }
}
