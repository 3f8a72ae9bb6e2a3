.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 18px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--green);
  color: white;
  font-weight: 600;
  text-decoration: none;

  &:hover {
    filter: brightness(0.95);
  }

  &.secondary {
    background: var(--green-tint);
    color: var(--green-dark);
  }

  &.outline {
    border-color: var(--border);
    background: var(--surface);
    color: var(--green);
  }

  &.destructive {
    background: var(--red);
  }

  &.small {
    min-height: 44px;
    padding-inline: 14px;
    font-size: 0.875rem;
  }

  &[aria-pressed='true'] {
    border-color: var(--green);
    background: var(--selected);
  }
}

.field {
  display: grid;
  gap: 6px;

  label {
    font-size: 0.875rem;
    font-weight: 600;
  }

  > input,
  > textarea {
    width: 100%;
    min-height: 48px;
    padding: 12px 14px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--surface);
    color: inherit;
    outline-offset: -1px;
    resize: vertical;
  }

  > [aria-invalid='true'] {
    border-color: var(--red);
    outline-color: var(--red);
  }

  small:empty {
    display: none;
  }

  .checkbox {
    display: flex;
    align-items: center;
    gap: 10px;
    font-weight: 400;
  }

  .checkbox input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--green);
  }
}

.field-error {
  color: var(--red);
  font-weight: 500;
}

.search {
  display: flex;
  align-items: end;
  gap: 12px;
}
