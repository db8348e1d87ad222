.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-width: 44px;
  min-height: 44px;
  font-size: 1.1875rem;
  font-weight: 750;
  letter-spacing: -0.02em;
}

.publicHeader,
.publicMain,
.footer {
  padding-inline: max(20px, 50% - 580px);
}

.publicHeader {
  position: relative;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  height: 76px;
  & nav {
    display: flex;
    margin-left: auto;
    color: var(--quiet);
    font-size: 0.9375rem;
    font-weight: 550;
  }
  & nav a {
    padding: 12px 14px;
  }
  & nav a:hover {
    color: var(--ink);
  }
  @media (width < 760px) {
    & nav {
      display: none;
    }
  }
}

.publicMain {
  display: flex;
  flex-direction: column;
  min-height: calc(100dvh - 76px);
  overflow-x: clip;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px 48px;
  padding-block: 32px;
  border-top: 1px solid var(--line);
  background: var(--panel);
  & .choices {
    flex: 0 1 460px;
  }
}

.footerLink {
  display: inline-block;
  padding-block: 12px;
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
  &:hover {
    text-decoration: underline;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  & > :first-child {
    flex: 3 1 230px;
  }
  & > :last-child {
    flex: 2 1 170px;
  }
}
