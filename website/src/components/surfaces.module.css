.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  width: 100%;
  max-width: 760px;
  margin-inline: auto;
  padding-block: clamp(8px, 3vw, 32px) 72px;
  & > header {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 16px 24px;
  }
  & > header > div {
    flex: 1 1 320px;
    min-width: 0;
  }
  & h1 {
    margin-bottom: 6px;
    font-size: clamp(1.625rem, 4vw, 2rem);
    letter-spacing: -0.025em;
  }
}

.group {
  & > h2 {
    margin: 0 0 8px 4px;
  }
  & > div {
    border: 1px solid var(--line);
    border-radius: var(--radius-panel);
    background: var(--panel);
  }
  & .row + .row {
    border-top: 1px solid var(--line);
  }
}

.iconWell {
  display: var(--icon-well, grid);
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 0.6em;
  background: var(--well);
  color: var(--accent);
  font-size: 1.125rem;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: var(--row-height, 64px);
  padding: 6px var(--row-inset, 16px);
  text-align: left;
  outline-offset: -2px;
  & > svg {
    color: var(--quiet);
    font-size: 1.25rem;
  }
  &:disabled > svg {
    opacity: 0.45;
  }
  &:enabled:hover :is(.title, svg) {
    color: var(--accent);
  }
  &:enabled:active {
    opacity: 0.6;
  }
  &[data-danger] {
    --accent: var(--danger);
    color: var(--danger);
  }
}

.words {
  flex: 1;
  min-width: 0;
}

.title {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 600;
  line-height: 1.3;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.notice {
  --tone: var(--healthy);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 50%, var(--line));
  border-radius: var(--radius-panel);
  background: color-mix(in srgb, var(--tone) 7%, var(--panel));
  &[data-role="alert"] {
    --tone: var(--warning);
  }
  & > svg {
    color: var(--tone);
    font-size: 1.375rem;
  }
  & > div {
    flex: 1 1 min(220px, 80%);
    min-width: 0;
  }
  & > button {
    margin-left: auto;
  }
  & strong {
    font-weight: 650;
  }
}

.placeholder {
  display: grid;
  justify-items: center;
  gap: 8px;
  max-width: 440px;
  margin: auto;
  padding: 56px 24px;
  text-align: center;
  & .iconWell {
    margin-bottom: 8px;
    font-size: 1.75rem;
  }
  & :is(h1, h2) {
    font-size: 1.25rem;
  }
  & p {
    margin-bottom: 12px;
  }
}

.loading {
  display: grid;
  place-items: center;
  min-height: 70dvh;
  animation: breathe 1s 0.3s infinite alternate backwards;
}

@keyframes breathe {
  from {
    opacity: 0;
  }
}
