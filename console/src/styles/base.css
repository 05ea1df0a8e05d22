/* renderConsole defines a custom property for each colour of the app's theme. */
:root {
  --accent-gradient: linear-gradient(to right, var(--accent), var(--accent-warm));

  color-scheme: dark;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.4 -apple-system,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
}

h1,
h2,
h3,
p,
ul,
ol {
  margin: 0;
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.75rem;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.125rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}

a,
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

kbd {
  min-width: 22px;
  padding: 1px 6px;
  border: 1px solid color-mix(in srgb, currentcolor 30%, transparent);
  border-radius: 6px;
  font: inherit;
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;

  &::first-letter {
    text-transform: uppercase;
  }
}

.secondary {
  color: var(--text-secondary);
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.error {
  color: var(--danger-text);
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Text that a member or a moderator typed. */
.typed-text {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

[data-tone='neutral'] {
  background: var(--control);
}

[data-tone='accent'] {
  background: var(--accent-tint);
  color: var(--accent);
}

[data-tone='gold'] {
  background: var(--gold-tint);
  color: var(--gold);
}

[data-tone='success'] {
  background: var(--success-tint);
  color: var(--success);
}

[data-tone='danger'] {
  background: var(--danger-tint);
  color: var(--danger-text);
}
