.door {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  width: 100%;
  max-width: 980px;
  margin: auto;
  overflow: hidden;
  border: 1px solid var(--line);
  border-radius: 28px;
  background: var(--panel);
  translate: 0 -12px;
}

.form {
  align-content: center;
  padding: 56px;
  & h1 {
    font-size: 2rem;
    letter-spacing: -0.03em;
  }
}

.perks {
  display: grid;
  gap: 20px;
  padding: 48px 48px 0;
  border-left: 1px solid var(--line);
  background: radial-gradient(
    90% 55% at 50% 100%,
    color-mix(in srgb, var(--accent) 24%, transparent),
    transparent
  );
}

.peek {
  width: 280px;
  height: 280px;
  margin: 20px auto 0;
  align-self: end;
}

.otherWays {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin-inline: -12px;
  font-variant-numeric: tabular-nums;
  /* Its countdown is there to be read. */
  & button[data-look]:disabled {
    color: var(--quiet);
    opacity: 1;
  }
}

.inset {
  padding: 16px;
}

.plan {
  display: grid;
  gap: 12px;
  padding: 20px;
  & h2 {
    font-size: 1.25rem;
  }
}

.days {
  display: flex;
  gap: 4px;
  & span {
    flex: 1;
    height: 8px;
    border-radius: 4px;
    background: var(--line);
  }
  & [data-left="true"] {
    background: var(--accent);
  }
}

@media (width < 860px) {
  .door {
    grid-template-columns: minmax(0, 1fr);
    max-width: 480px;
    margin-block: 8px 40px;
    border-radius: var(--radius-hero);
    translate: none;
  }
  .form,
  .perks {
    padding: 28px 20px;
  }
  .form h1 {
    font-size: 1.625rem;
  }
  .perks {
    border-top: 1px solid var(--line);
    border-left: 0;
    background: none;
  }
  .peek {
    display: none;
  }
}
