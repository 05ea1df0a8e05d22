.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 999px;
  background: var(--control);
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 600;

  &:hover {
    background: var(--track);
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }

  &[aria-pressed='true'] {
    background: var(--selected);
    color: var(--text-on-light);
  }

  &[data-variant='primary'] {
    background: var(--accent-gradient);
    color: var(--text-on-light);
    font-weight: 700;
  }

  &[data-variant='danger'] {
    background: var(--danger-tint);
    color: var(--danger-text);
  }

  &.round {
    width: 44px;
    padding: 0;
  }
}

.segments {
  display: flex;
  border-radius: 999px;
  background: var(--control);

  .button {
    flex: 1;
    min-width: 104px;
  }

  [aria-pressed='false']:not(:hover) {
    background: none;
  }
}

.field {
  display: grid;
  gap: 6px;
  font-weight: 600;

  :is(input, select, textarea) {
    width: 100%;
    min-height: 48px;
    padding: 12px 16px;
    border: 1px solid var(--input-border);
    border-radius: 16px;
    background: var(--elevated);
    color: var(--text);
    font: inherit;
    font-weight: 400;
    outline-offset: -1px;
  }

  textarea {
    resize: vertical;
  }

  ::placeholder {
    color: var(--text-muted);
  }
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: 999px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 8px 8px 8px 20px;
  border-radius: 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;

  strong {
    font-size: 1.5rem;
    font-weight: 900;
  }

  .caption {
    margin-top: 6px;
  }
}

.empty-message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 96px 20px;
  text-align: center;
}

.disc {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  font-size: 1.75rem;
}
