.section {
  padding-block: clamp(44px, 6vw, 72px);
  scroll-margin-top: -80px;
}

.lead h2,
.closing h2 {
  font-size: clamp(1.75rem, 4.4vw, 2.75rem);
  font-weight: 780;
  line-height: 1.1;
  letter-spacing: -0.035em;
}

.lead {
  display: grid;
  gap: 14px;
  max-width: 680px;
  margin-bottom: 40px;
  & > :first-child {
    color: var(--accent);
  }
  & > :last-child {
    font-size: 1.125rem;
    text-wrap: pretty;
  }
}

.closeUps article,
.steps li,
.closing {
  border: 1px solid var(--line);
  border-radius: 24px;
  background: var(--panel);
}

.closeUps article,
.closing {
  background-image: radial-gradient(
    80% 70% at 50% 100%,
    color-mix(in srgb, var(--accent) 18%, transparent),
    transparent
  );
}

.closeUps h3,
.steps h3 {
  margin-bottom: 8px;
  font-size: 1.25rem;
}

.closeUps {
  display: grid;
  gap: 20px;
  & article {
    display: flex;
    flex-direction: column;
    overflow: hidden;
    padding: clamp(20px, 3vw, 36px);
    padding-bottom: 0;
  }
  & p {
    margin-bottom: 32px;
  }
  & article > div {
    margin: auto auto 0;
  }
}

.deck {
  display: grid;
  align-items: center;
  gap: 48px;
}

.deckShot {
  background: radial-gradient(closest-side, color-mix(in srgb, var(--accent) 36%, transparent), transparent);
  & > * {
    width: min(320px, 80%);
    margin-inline: auto;
  }
}

.steps {
  display: grid;
  gap: 20px;
  margin-bottom: 20px;
  counter-reset: step;
  & li {
    padding: clamp(20px, 3vw, 28px);
  }
  & li::before {
    display: grid;
    place-items: center;
    width: 36px;
    height: 36px;
    margin-bottom: 20px;
    border-radius: 50%;
    background: var(--accent);
    color: var(--onAccent);
    font-weight: 750;
    content: counter(step);
    counter-increment: step;
  }
}

.closing {
  display: grid;
  justify-items: center;
  gap: 20px;
  margin-block: 16px clamp(48px, 8vw, 96px);
  padding: clamp(40px, 6vw, 72px) 20px;
  text-align: center;
  & p {
    max-width: 36em;
    font-size: 1.125rem;
    text-wrap: balance;
  }
}

@media (width >= 860px) {
  .closeUps {
    grid-template-columns: 3fr 2fr;
  }
  .deck {
    grid-template-columns: 1fr 1fr;
  }
  .deckShot {
    order: -1;
  }
  .steps {
    grid-template-columns: repeat(3, 1fr);
  }
}
