.case-columns {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
  align-items: start;
  gap: 16px;
}

.case-card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--sheet);
}

.records {
  li + li {
    margin-top: 12px;
    padding-top: 12px;
    border-top: 1px solid var(--card-border);
  }

  p {
    margin-top: 8px;
  }
}

.record-header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
}

.history-link {
  display: block;
  margin-inline: -8px;
  padding: 9px 8px;
  border-radius: 12px;

  &:hover {
    background: var(--card);
  }
}

.conversation {
  display: grid;
  gap: 12px;

  li {
    display: grid;
    justify-items: start;
    gap: 4px;
  }

  p {
    max-width: 85%;
    padding: 9px 14px;
    border: 1px solid transparent;
    border-radius: 4px 18px 18px;
    background: var(--control);
  }

  [data-author='reporter'] {
    justify-items: end;

    p {
      border-color: var(--input-border);
      border-radius: 18px 4px 18px 18px;
      background: none;
      color: var(--text-secondary);
    }
  }

  [data-flagged='true'] p {
    border-color: var(--danger-text);
    background: var(--danger-tint);
  }
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(108px, 1fr));
  gap: 8px;

  button {
    position: relative;
    overflow: hidden;
    aspect-ratio: 3 / 4;
    border-radius: 12px;
    background: var(--image-placeholder);
  }

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  [data-removed='true'] img {
    filter: grayscale(1) brightness(0.5);
  }

  .tag {
    position: absolute;
    bottom: 6px;
    left: 6px;
    background: var(--photo-pill);
    font-size: 0.75rem;
  }
}

.full-photo {
  display: block;
  width: 100%;
  height: 62vh;
  margin-bottom: 16px;
  border-radius: 12px;
  background: var(--page);
  object-fit: contain;
}

.action-bar {
  position: sticky;
  bottom: 16px;
  padding: 10px;
  border: 1px solid var(--card-border);
  border-radius: 33px;
  background: var(--elevated);
  box-shadow: 0 8px 24px var(--scrim);

  p {
    padding-inline: 10px;
  }

  > :last-child {
    margin-left: auto;
  }
}
