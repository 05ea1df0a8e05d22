.entry-page {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 20px;
  background: radial-gradient(circle 560px at center, var(--accent-tint), transparent);
}

.entry-card {
  width: min(100%, 440px);
  padding: 40px;
  border: 1px solid var(--card-border);
  border-radius: 24px;
  background: var(--sheet);

  hgroup {
    margin-top: 12px;
  }

  .button[data-variant='primary'] {
    min-height: 52px;
    font-size: 1rem;
  }

  .cluster > .button {
    flex: 1;
  }
}
