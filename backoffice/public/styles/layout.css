.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}

.spread {
  justify-content: space-between;
}

.grow {
  flex: 1;
  min-width: 0;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 380px;
  align-items: start;
  gap: 16px;
}

.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.centered {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--sidebar);

  .panel {
    width: min(100%, 420px);
    gap: 20px;
    padding: 32px;
    border-radius: 24px;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.25;

  strong {
    font-size: 1.125rem;
    font-weight: 700;
  }
}

.workspace {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  background: linear-gradient(to right, var(--sidebar) 248px, transparent 0);

  main {
    max-width: 1240px;
    padding: 32px;
    outline: none;
  }
}

.page-heading {
  display: grid;
  justify-items: start;
  gap: 6px;
  margin-bottom: 8px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 24px;
  margin-left: -5px;
  text-decoration: none;
}

.skip-link:not(:focus) {
  position: absolute;
  transform: translateY(-200px);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 28px;
  height: 100vh;
  padding: 28px 16px 16px;
  background: var(--sidebar);
  color: white;

  :focus-visible {
    outline-color: white;
  }

  a,
  small {
    color: var(--sidebar-text);
  }

  .brand {
    padding-inline: 8px;
  }

  nav {
    display: grid;
    gap: 4px;
  }

  nav a {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
    padding-inline: 12px;
    border-radius: 12px;
    font-weight: 500;
    text-decoration: none;
  }

  nav a:hover,
  button:hover {
    background: var(--sidebar-raised);
  }

  nav a[aria-current='page'] {
    background: var(--green);
    color: white;
    font-weight: 600;
  }
}

.count:not(:empty) {
  min-width: 22px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 11px;
  background: var(--orange);
  color: white;
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

.agent {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding: 16px 0 0 12px;
  border-top: 1px solid var(--sidebar-raised);
  overflow-wrap: anywhere;

  button {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
    border: 0;
    border-radius: 12px;
    background-color: transparent;
    color: inherit;
  }
}

@media (max-width: 1150px) {
  .columns,
  .columns.even {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (max-width: 800px) {
  .workspace {
    display: block;
    background: none;

    main {
      padding: 16px;
    }
  }

  .sidebar {
    position: static;
    gap: 16px;
    height: auto;

    nav {
      display: flex;
      flex-wrap: wrap;
    }
  }
}
