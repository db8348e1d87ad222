.status {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: 4px;
  color: var(--quiet);
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
  & svg {
    font-size: 1.125rem;
  }
  &[data-standing="saved"] svg {
    color: var(--healthy);
  }
  &[data-standing="stuck"] {
    color: var(--danger);
  }
}

.toast {
  position: fixed;
  z-index: 30;
  inset: auto 12px calc(var(--tab-bar) + 20px);
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 52px;
  margin-inline: auto;
  padding: 4px;
  border: 1px solid var(--line);
  border-radius: var(--radius-panel);
  background: var(--panel);
  box-shadow: var(--lift);
  font-size: 0.875rem;
  pointer-events: none;
  & span {
    padding: 4px 12px;
  }
  & button {
    flex: none;
    pointer-events: auto;
  }
}
