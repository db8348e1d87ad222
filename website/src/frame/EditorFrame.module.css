.frame {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding-bottom: var(--tab-bar);
}

.header {
  position: sticky;
  z-index: 20;
  top: 0;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  justify-items: start;
  height: var(--header);
  padding-inline: var(--gutter) calc(var(--gutter) - 8px);
  border-bottom: 1px solid var(--line);
  background: var(--panel);
}

.tabs {
  display: flex;
  gap: 2px;
  & a {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: 44px;
    padding-inline: 14px;
    border-radius: var(--radius-control);
    color: var(--quiet);
    font-size: 0.9375rem;
    font-weight: 600;
  }
  & a:hover {
    color: var(--ink);
  }
  & a:active {
    opacity: 0.6;
  }
  & a[aria-current] {
    background: var(--well);
    color: var(--accent);
  }
  & svg {
    font-size: 1.125rem;
  }
}

.tools {
  display: flex;
  align-items: center;
  justify-self: end;
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1680px;
  margin-inline: auto;
  padding: 16px var(--gutter);
}

@media (1000px <= width < 1160px) {
  .tabs svg {
    display: none;
  }
}

@media (width < 1000px) {
  .frame {
    --header: 56px;
    --tab-bar: 60px;
  }
  .header {
    grid-template-columns: 1fr auto;
  }
  .tabs {
    position: fixed;
    inset: auto 0 0;
    height: var(--tab-bar);
    border-top: 1px solid var(--line);
    background: var(--panel);
    & a {
      flex: 1;
      flex-direction: column;
      gap: 2px;
      padding: 0;
      font-size: 0.75rem;
      outline-offset: -4px;
    }
    & a[aria-current] {
      background: none;
    }
    & svg {
      font-size: 1.375rem;
    }
  }
}

@media (width < 440px) {
  .header > a span {
    display: none;
  }
}
