/* Lengths are the phone's points. The preview is scaled as a whole. */
.grid {
  position: relative;
}

.tile,
.lifted {
  container-type: size;
  border-radius: min(16px, 25%);
  text-align: left;
  user-select: none;
  -webkit-touch-callout: none;
}

.tile {
  position: absolute;
  outline-offset: 1px;
  touch-action: manipulation;
  transition: 0.18s ease-out;
  transition-property: left, top;
  /* Hundreds of tiles gliding at once would stall the page. */
  &:nth-child(n + 61) {
    transition: none;
  }
  &:enabled {
    cursor: grab;
  }
  &:enabled:hover > * {
    box-shadow: 0 0 0 2px var(--line);
  }
  &:enabled[aria-pressed="true"] > * {
    box-shadow: 0 0 0 3px var(--accent);
  }
  &:focus-visible {
    outline-color: var(--ink);
  }
  &[data-held-by="pointer"] {
    border: 2px dashed var(--accent);
    background: color-mix(in srgb, var(--accent) 12%, transparent);
  }
  &[data-held-by="pointer"] > * {
    opacity: 0;
  }
  &[data-held-by="keyboard"] {
    z-index: 1;
    outline: 3px dashed var(--accent);
    outline-offset: 0;
    box-shadow: var(--lift);
  }
}

.lifted {
  position: relative;
  transform-origin: 0 0;
  cursor: grabbing;
  & > * {
    box-shadow:
      0 0 0 2px var(--accent),
      var(--lift);
    rotate: -2deg;
  }
}

.face,
.scene {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border-radius: 16px;
  background: var(--panel);
  color: var(--ink);
  font-size: 14px;
  font-weight: 600;
  line-height: 1.35;
  content-visibility: auto;
}

.face {
  justify-content: space-between;
  padding: 9px 4px 9px 9px;
  & > svg {
    box-sizing: content-box;
    padding: 7px;
    border-radius: 10px;
    background: var(--well);
    color: var(--accent);
    font-size: 18px;
  }
  &[data-missing="true"] :is(svg, .words > :last-child) {
    color: var(--quiet);
    font-weight: 400;
  }
}

.words {
  align-self: stretch;
}

.twoLines {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.scene > :last-child {
  flex: none;
  padding: 0.45em 0.6em;
}

.picture {
  display: grid;
  flex: 1;
  place-items: center;
  background:
    radial-gradient(90% 55% at 15% 110%, oklch(0.25 0.05 calc(var(--hue) + 60) / 0.45) 99%, transparent),
    radial-gradient(90% 70% at 90% 120%, oklch(0.3 0.06 calc(var(--hue) + 40) / 0.35) 99%, transparent),
    linear-gradient(oklch(0.45 0.1 calc(var(--hue) + 40)), oklch(0.7 0.12 var(--hue)));
  color: var(--onScreen);
  & svg {
    width: min(22%, 36px);
    min-width: 14px;
    height: auto;
    opacity: 0.9;
  }
}

@container (width < 100px) {
  .face,
  .scene {
    font-size: 12px;
  }
}

@container (height < 82px) {
  .face {
    padding: 5px 2px 5px 6px;
  }
  .face > svg {
    padding: 0;
    border-radius: 0;
    background: none;
  }
}

@container (width < 66px) {
  .face,
  .scene {
    border-radius: 12px;
    font-size: 10px;
    letter-spacing: -0.5px;
  }
  .face {
    align-items: center;
    justify-content: space-evenly;
    padding-inline: 1px;
    text-align: center;
  }
}
