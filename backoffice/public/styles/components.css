.panel {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 6px rgb(15 23 42 / 4%);
}

.panel.flush {
  padding: 0;
  overflow-x: auto;

  > h2 {
    padding: 20px 20px 14px;
  }

  > p {
    margin-top: -8px;
    padding: 0 20px 16px;
  }
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 20px;
  text-align: left;
}

th {
  padding-block: 10px;
  background: var(--background);
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

td {
  border-top: 1px solid var(--border);
}

.amount {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: right;
  white-space: nowrap;
}

.pill {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}

.facts {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: baseline;
  gap: 10px 16px;

  dt {
    color: var(--muted);
  }

  dd {
    font-weight: 600;
    text-align: right;
  }
}

.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;

  .icon {
    width: 26px;
    height: 26px;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto;
  padding: 56px 20px;
  text-align: center;

  strong {
    margin-top: 8px;
    font-size: 1.0625rem;
  }
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.tile {
  display: flex;
  align-items: center;
  gap: 16px;
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--green);
  }

  strong {
    font-size: 1.75rem;
    font-weight: 700;
    line-height: 1.2;
  }
}
