.row {
  --row-inset: 4px;
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  padding-inline: 4px 8px;
  content-visibility: auto;
  contain-intrinsic-height: auto 64px;
  & + & {
    box-shadow: 0 -1px var(--line);
  }
  &[data-held="true"] {
    z-index: 1;
    border-radius: var(--radius-panel);
    background: var(--panel);
    box-shadow:
      0 0 0 2px var(--accent),
      var(--lift);
  }
  & button .star {
    color: var(--accent);
    font-size: 1rem;
  }
}

/* Every row of a list has the same icon, and a phone needs its room for the words. */
@media (width < 440px) {
  .row {
    --icon-well: none;
  }
}
