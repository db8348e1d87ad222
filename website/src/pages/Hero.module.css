.hero {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: center;
  gap: 20px;
  padding-block: clamp(16px, 3vw, 40px) clamp(24px, 5vw, 56px);
  text-align: center;
  & h1 {
    font-size: clamp(1.875rem, 7.6vw, 4.25rem);
    font-weight: 800;
    line-height: 1.04;
    letter-spacing: -0.04em;
  }
  & h1 span {
    display: block;
    color: var(--accent);
  }
}

.tally {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 14px;
  border: 1px solid var(--line);
  border-radius: 99px;
  background: var(--panel);
  font-size: 0.875rem;
  font-weight: 600;
  &::before {
    width: 8px;
    height: 8px;
    border-radius: 50%;
    background: var(--program);
    box-shadow: 0 0 8px 1px var(--program);
    content: "";
  }
}

.pitch {
  max-width: 36em;
  color: var(--quiet);
  font-size: clamp(1.0625rem, 2vw, 1.25rem);
  text-wrap: balance;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 8px;
  & a {
    flex: 1 1 auto;
  }
}

.devices {
  position: relative;
  width: 100%;
  margin-top: clamp(16px, 3vw, 32px);
  padding: 0 17% 3% 0;
  &::before {
    position: absolute;
    z-index: -1;
    inset: -22% -18% 0;
    background: radial-gradient(
      closest-side,
      color-mix(in srgb, var(--accent) 34%, transparent),
      transparent
    );
    content: "";
  }
  & > :last-child {
    position: absolute;
    right: 0;
    bottom: 0;
    width: 23%;
  }
}
