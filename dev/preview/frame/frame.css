/* A Modal renders into its own child of <body>, so it needs the geometry of the screen too. */
.phone-screen,
.phone-system,
body > div:has([aria-modal]):not(#root) {
  position: fixed;
  top: var(--screen-top);
  left: var(--screen-left);
  width: var(--screen-width);
  height: var(--screen-height);
  border-radius: var(--screen-radius);
  /* Clips descendants, and is the containing block of those with a fixed position. */
  contain: strict;
}

.phone-screen {
  background: var(--surface);
}

body:not(.app-ready) .phone-screen {
  background: var(--surface) url('/favicon.svg') center / 96px no-repeat;
}

@media (min-width: 820px) {
  .phone-screen {
    box-shadow:
      0 0 0 9px #0f172a,
      0 0 0 11px #475569,
      0 24px 60px rgb(15 23 42 / 30%);
  }
}

.phone-system {
  z-index: 1;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  box-sizing: border-box;
  height: var(--safe-area-top);
  padding: 6px 28px 0 34px;
  font: 16px var(--font-semibold);
  font-variant-numeric: tabular-nums;
}

.status-bar time {
  flex: 1;
}

/* Generated content keeps the time out of text searches in the app. */
.status-bar time::before {
  content: attr(data-time);
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.notification {
  position: absolute;
  top: calc(var(--safe-area-top) + 6px);
  left: 10px;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% - 20px);
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: color-mix(in srgb, var(--surface) 92%, transparent);
  backdrop-filter: blur(20px);
  box-shadow: 0 10px 32px rgb(15 23 42 / 24%);
  color: var(--text);
  font: 14px/19px var(--font-regular);
  text-align: start;
  cursor: pointer;
  pointer-events: auto;
  animation: notification-enter 280ms ease-out;
}

.notification img {
  width: 38px;
}

.notification strong {
  display: block;
  font: 15px/20px var(--font-semibold);
}

@keyframes notification-enter {
  from {
    translate: 0 -140px;
  }
}
