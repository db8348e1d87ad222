.search {
  position: relative;
  & svg {
    position: absolute;
    top: 13px;
    left: 12px;
    color: var(--quiet);
    font-size: 18px;
    pointer-events: none;
  }
  & input {
    width: 100%;
    height: 44px;
    padding-inline: 38px 12px;
    border-radius: var(--radius-control);
    background: var(--well);
    outline-offset: -1px;
  }
  & ::placeholder {
    color: var(--quiet);
  }
}

.shelves {
  --row-height: 52px;
  flex: 1;
  min-height: 0;
  margin: -8px -16px -16px;
  padding-bottom: 16px;
  overflow-y: auto;
  font-size: 0.9375rem;
  outline-offset: -2px;
  scrollbar-width: thin;
  & header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
    padding-inline: 16px 6px;
  }
  & section + section {
    margin-top: 12px;
    border-top: 1px solid var(--line);
  }
  & section > [data-look] {
    margin-left: 4px;
  }
  & p {
    padding-inline: 16px;
  }
  & > p {
    padding-top: 16px;
  }
  & button :global(.caption) {
    font-size: 0.75rem;
  }
}
