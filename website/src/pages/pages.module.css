.points {
  display: grid;
  gap: 20px;
  & li {
    display: flex;
    gap: 14px;
  }
  & h3 {
    margin-bottom: 3px;
    font-size: 1.0625rem;
    font-weight: 650;
  }
  & p {
    font-size: 0.9375rem;
  }
  @media (width >= 560px) {
    &[data-across] {
      grid-template-columns: 1fr 1fr;
      gap: 36px 28px;
    }
    &[data-across] li {
      flex-direction: column;
      padding-top: 24px;
      border-top: 1px solid var(--line);
    }
  }
  @media (width >= 960px) {
    &[data-across] {
      grid-template-columns: repeat(4, 1fr);
    }
  }
}

.stored {
  & > div {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 24px;
    padding: 16px 20px;
  }
  & > div + div {
    border-top: 1px solid var(--line);
  }
  & dt {
    flex: 0 0 170px;
    font-weight: 650;
  }
  & dd {
    display: grid;
    flex: 1 1 280px;
    gap: 4px;
  }
}

.topic {
  margin-top: 8px;
  & h2 {
    margin-bottom: 8px;
    font-size: 1.25rem;
  }
  & p {
    line-height: 1.6;
  }
}
