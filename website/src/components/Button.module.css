.button,
.iconButton {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  border-radius: var(--radius-control);
  transition: scale 0.1s;
  &:hover:not(:disabled) {
    background-image: linear-gradient(color-mix(in srgb, currentColor 8%, transparent) 0 0);
  }
  &:active:not(:disabled) {
    scale: 0.97;
  }
  &:disabled {
    opacity: 0.45;
  }
  & svg {
    font-size: 1.25rem;
  }
}

.button {
  padding: 8px 16px;
  font-size: 0.9375rem;
  font-weight: 650;
  line-height: 1.2;
  text-align: center;
  &[data-large] {
    min-height: 52px;
    padding-inline: 24px;
    border-radius: 14px;
    font-size: 1.0625rem;
  }
  &[data-look="primary"] {
    background-color: var(--accent);
    color: var(--onAccent);
  }
  &[data-look="quiet"] {
    background-color: var(--well);
    box-shadow: inset 0 0 0 1px var(--line);
  }
  &[data-look="plain"] {
    padding-inline: 12px;
    color: var(--accent);
  }
  &[data-look="danger"] {
    background-color: var(--program);
    color: var(--onProgram);
  }
  &[aria-busy="true"] {
    cursor: progress;
  }
}

.iconButton {
  flex: none;
  color: var(--quiet);
  &[aria-pressed="true"] {
    color: var(--accent);
  }
  &[data-handle]:enabled {
    cursor: grab;
    touch-action: none;
  }
}
