.editor {
  display: grid;
  grid-template: "controls" "stage" "inspector" "library" / minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.controls,
.inspector,
.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.controls {
  grid-area: controls;
}

.inspector {
  grid-area: inspector;
}

.library {
  grid-area: library;
}

.panel {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: var(--radius-panel);
  background: var(--panel);
  & :is(h1, h2) {
    font-size: 1.0625rem;
    line-height: 1.3;
  }
  & div > :is(h2, p) + p {
    margin-top: 6px;
  }
}

.stage {
  display: grid;
  grid-area: stage;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  padding: 15px;
  overflow-x: clip;
  border-radius: var(--radius-hero);
  background:
    radial-gradient(closest-side, color-mix(in srgb, var(--accent) 14%, transparent), transparent),
    radial-gradient(var(--line) 1px, transparent 1.5px) center / 20px 20px;
}

.noTiles {
  display: grid;
  height: 100%;
  border: 2px dashed var(--line);
  border-radius: 16px;
  font-size: 15px;
  & > div {
    padding: 8px 16px;
  }
}

.buttons {
  display: grid;
  gap: 8px;
}

.tileHeading {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  margin: -4px -8px -4px 0;
}

.tileActions {
  display: grid;
  grid-template-columns: auto auto 1fr;
  gap: 8px;
  & > :last-child {
    color: var(--danger);
  }
}

.shape {
  width: 18px;
  height: 10px;
  border: 1.5px solid;
  border-radius: 3px;
  &[data-size="1x1"] {
    width: 10px;
  }
  &[data-size="2x2"] {
    height: 18px;
  }
}

@media (hover: none) {
  .withKeyboard {
    display: none;
  }
}

/* The selected tile's controls float over the page, so the tile stays in sight. */
@media (width < 1100px) {
  .stage {
    --lowest-phone: 700px;
    padding-inline: 2px;
  }
  .editor:has(.tilePanel) .library {
    margin-bottom: 180px;
  }
  .tilePanel {
    position: fixed;
    z-index: 10;
    inset: auto 8px calc(var(--tab-bar) + 8px);
    gap: 8px;
    padding: 12px;
    border-color: var(--accent);
    box-shadow: var(--lift);
    & legend {
      position: absolute;
      clip-path: inset(50%);
    }
  }
}

@media (width >= 720px) {
  .editor {
    --side: 320px;
    --in-view: calc(100svh - var(--header) - var(--tab-bar) - 32px);
    grid-template: "stage controls" auto "stage inspector" auto "stage library" 1fr / minmax(0, 1fr) var(
        --side
      );
  }
  .stage {
    position: sticky;
    top: calc(var(--header) + 16px);
    min-height: var(--in-view);
  }
  .tilePanel {
    right: var(--gutter);
    left: calc(100% - var(--gutter) - var(--side));
  }
}

@media (width >= 1100px) {
  .editor:has(.tilePanel) .standing {
    display: none;
  }
  .editor {
    --side: clamp(290px, 22vw, 340px);
    grid-template:
      "controls stage library" auto "inspector stage library" 1fr / var(--side) minmax(0, 1fr)
      var(--side);
  }
  .library {
    position: sticky;
    top: calc(var(--header) + 16px);
    height: var(--in-view);
  }
}
