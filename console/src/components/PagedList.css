.paged-list {
  overflow: hidden;
  border: 1px solid var(--card-border);
  border-radius: 16px;
  background: var(--sheet);

  li + li {
    border-top: 1px solid var(--card-border);
  }

  a {
    display: flex;
    align-items: center;
    gap: 20px;
    min-height: 72px;
    padding: 12px 20px;
    outline: none;
  }

  a:hover,
  a:focus {
    background: var(--card);
  }

  a:focus {
    box-shadow: inset 4px 0 var(--accent);
  }
}

.row-start {
  flex: 0 0 180px;
}

.row-body {
  display: grid;
  flex: 1;
  min-width: 0;
}

.row-end {
  display: grid;
  justify-items: end;
  gap: 2px;
}

.load-more {
  align-self: center;
}

@media (width < 860px) {
  .paged-list a {
    flex-wrap: wrap;
    gap: 8px;
  }

  .row-start {
    flex-basis: 100%;
  }
}
