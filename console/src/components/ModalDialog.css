dialog {
  width: 520px;
  padding: 16px 24px 24px;
  border: 1px solid var(--card-border);
  border-radius: 20px;
  background: var(--sheet);
  color: inherit;

  &::backdrop {
    background: var(--scrim);
    backdrop-filter: blur(2px);
  }

  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 8px;
  }

  h2 {
    font-size: 1.25rem;
    font-weight: 700;
  }

  footer {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    margin-top: 8px;

    > :first-child {
      margin-right: auto;
    }
  }
}
