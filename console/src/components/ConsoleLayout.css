.console-layout {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;

  main {
    display: flex;
    flex-direction: column;
    gap: 20px;
    width: 100%;
    max-width: 1280px;
    margin-inline: auto;
    padding: 24px 40px;
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 12px 16px;
  border-right: 1px solid var(--card-border);
  background: var(--sheet);

  nav {
    flex: 1;
  }

  .brand,
  p {
    padding: 4px 14px;
  }
}

.sidebar-item {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 44px;
  margin-bottom: 4px;
  padding: 0 14px;
  border-radius: 999px;
  color: var(--text-secondary);
  font-weight: 600;
  white-space: nowrap;

  &:hover {
    background: var(--card);
  }

  &.active {
    background: var(--selected);
    color: var(--text-on-light);
  }

  kbd {
    margin-left: auto;
  }
}

.open-count {
  margin-left: auto;
  padding: 2px 9px;
  border-radius: 999px;
  background: var(--accent-gradient);
  color: var(--text-on-light);
  font-size: 0.8125rem;
  font-weight: 700;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;

  hgroup {
    flex: 1;
  }
}

.shortcut-groups {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 32px;

  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 34px;
  }
}

@media (width < 860px) {
  .console-layout {
    display: block;

    main {
      padding: 20px;
    }
  }

  .sidebar {
    position: static;
    gap: 8px;
    height: auto;

    > :not(.brand) {
      display: flex;
      align-items: center;
    }
  }

  .sidebar-item {
    width: auto;
  }
}
