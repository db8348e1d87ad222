.dialog {
  width: 480px;
  max-width: 100%;
  max-height: calc(100dvh - 24px);
  margin: auto;
  padding: 12px 24px 24px;
  border: 1px solid var(--line);
  border-radius: var(--radius-hero);
  background: var(--panel);
  color: inherit;
  box-shadow: var(--lift);
  overscroll-behavior: contain;
  animation: rise 0.18s ease-out;
  &::backdrop {
    background: var(--scrim);
  }
  @media (width < 560px) {
    width: 100%;
    margin-bottom: 0;
    padding-inline: 16px;
    border-width: 1px 0 0;
    border-radius: var(--radius-hero) var(--radius-hero) 0 0;
  }
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 -12px 8px 0;
  & h2 {
    font-size: 1.25rem;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
  & > * {
    flex: 1 1 auto;
    min-width: 40%;
    min-height: 48px;
  }
}

@keyframes rise {
  from {
    translate: 0 16px;
  }
}
