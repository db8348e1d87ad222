.field label,
.segmented legend,
.switch label {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field {
  display: grid;
  gap: 6px;
  & input,
  & textarea {
    width: 100%;
    min-height: 48px;
    padding: 11px 14px;
    border: 1px solid color-mix(in srgb, var(--quiet) 55%, var(--line));
    border-radius: var(--radius-control);
    background: var(--page);
    outline-offset: -1px;
  }
  & textarea {
    min-height: 112px;
    resize: vertical;
  }
  & [aria-invalid="true"] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  & [autocomplete="one-time-code"] {
    font-size: 1.75rem;
    font-weight: 700;
    font-variant-numeric: tabular-nums;
    letter-spacing: 0.5em;
    text-align: center;
    text-indent: 0.5em;
  }
  & ::placeholder {
    color: var(--quiet);
  }
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

.segmented {
  & legend {
    margin-bottom: 6px;
  }
  & > div {
    display: flex;
    border-radius: var(--radius-control);
    background: var(--well);
  }
  &:disabled > div {
    opacity: 0.55;
  }
  & label {
    position: relative;
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: 44px;
    border: 3px solid transparent;
    border-radius: var(--radius-control);
    background-clip: padding-box;
    color: var(--quiet);
    font-size: 0.875rem;
    font-weight: 650;
  }
  & label:has(:enabled:hover) {
    color: var(--ink);
  }
  & div label:has(input[type]:checked) {
    background-color: var(--accent);
    color: var(--onAccent);
  }
  & input {
    position: absolute;
    inset: -3px;
    width: calc(100% + 6px);
    height: calc(100% + 6px);
    border-radius: inherit;
    outline-offset: 0;
    appearance: none;
  }
  & input:enabled {
    cursor: pointer;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  & input {
    flex: none;
    width: 64px;
    height: 44px;
    border: 7px solid transparent;
    border-radius: 22px;
    background: radial-gradient(circle, var(--panel) 11.5px, transparent 12.5px) left / 30px 30px no-repeat
      padding-box var(--quiet);
    outline-offset: -5px;
    transition: background-position 0.15s;
    appearance: none;
    cursor: pointer;
  }
  & input:checked {
    background-color: var(--accent);
    background-position: right;
  }
}
