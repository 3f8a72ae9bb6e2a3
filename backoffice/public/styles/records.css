.legs li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding-block: 12px;
  border-top: 1px solid var(--border);

  &:last-child {
    padding-bottom: 0;
  }
}

.line {
  padding: 4px 10px;
  border-radius: 8px;
  color: white;
  font-size: 0.8125rem;
  font-weight: 600;

  &.train {
    background: #1d4ed8;
  }

  &.metro {
    background: #be123c;
  }

  &.tram {
    background: #7e22ce;
  }

  &.bus {
    background: #0f766e;
  }

  &.ferry {
    background: #0369a1;
  }

  &.walk {
    background: var(--fill);
    color: var(--muted);
  }
}

.platform {
  position: relative;
  display: inline-block;
  min-width: 30px;
  margin-left: 4px;
  padding: 6px 7px 3px 9px;
  border-radius: 7px;
  background: var(--navy);
  color: white;
  font-weight: 700;
  text-align: center;

  &::before {
    content: '';
    position: absolute;
    top: 4px;
    left: 4px;
    width: 4px;
    height: 4px;
    background: white;
  }
}

.timeline li {
  position: relative;
  display: flex;
  gap: 12px;

  &:not(:last-child) {
    padding-bottom: 16px;
  }

  &:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 20px auto 0 6px;
    width: 2px;
    background: var(--border);
  }
}

.dot {
  flex: none;
  width: 14px;
  height: 14px;
  margin-top: 3px;
  border: 3px solid;
  border-radius: 50%;
}

.verdict {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 20px;
  border-radius: 12px;

  .icon {
    width: 48px;
    height: 48px;
  }

  h2 {
    font-size: 1.5rem;
    font-weight: 700;
  }
}

.camera video {
  display: block;
  width: 100%;
  border-radius: 12px;
}

td.email {
  width: 30%;
  overflow-wrap: anywhere;
}
