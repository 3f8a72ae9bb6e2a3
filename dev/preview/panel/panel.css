.panel {
  position: fixed;
  top: var(--screen-top);
  left: calc(var(--screen-left) + var(--screen-width) + var(--panel-gap));
  width: var(--panel-width);
  max-height: var(--screen-height);
  overflow-y: auto;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
  color: var(--text);
  font: 13px/18px var(--font-regular);
  scrollbar-width: thin;
}

.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 12px 14px;
}

.panel-section + .panel-section {
  border-top: 1px solid var(--border);
}

.panel-section header {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--muted);
  font-size: 12px;
}

.panel h2 {
  flex: 1 0 auto;
  margin: 0;
  color: var(--text);
  font: 13px/20px var(--font-semibold);
}

.panel p,
.panel small {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
}

.panel p.panel-error {
  color: var(--danger);
}

.panel a {
  color: var(--accent);
}

.panel ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 8px;
  padding: 2px 0;
}

.panel summary {
  color: var(--muted);
  font-size: 12px;
  cursor: pointer;
}

.panel pre {
  margin: 6px 0 0;
  padding: 10px;
  border-radius: 8px;
  background: var(--fill);
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.panel-buttons > * {
  flex: 1 1 auto;
  box-sizing: border-box;
  min-height: 32px;
  padding: 0 7px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: 12px var(--font-medium);
}

.panel button:enabled {
  cursor: pointer;
}

.panel button:enabled:hover {
  border-color: var(--accent);
}

.panel button:disabled {
  opacity: 0.5;
}

.panel button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}

.panel-copy {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--text);
  font: 12px var(--font-medium);
  font-variant-numeric: tabular-nums;
}
