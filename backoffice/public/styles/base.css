:root {
  --background: #f9fafb;
  --surface: #ffffff;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --outline: #8a919e;
  --text: #0f172a;
  --muted: #4b5563;
  --green: #15803d;
  --green-dark: #166534;
  --green-tint: #dcfce7;
  --selected: #f0fdf4;
  --orange: #c2410c;
  --red: #b91c1c;
  --navy: #0b2a5b;
  --sidebar: #15211a;
  --sidebar-raised: #24372b;
  --sidebar-text: #c3d1c8;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

strong {
  font-weight: 600;
}

small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 400;
}

bdi {
  overflow-wrap: anywhere;
}

code {
  font-size: 0.8125rem;
  font-weight: 400;
}

ol {
  padding: 0;
  list-style: none;
}

a {
  color: var(--green);
  font-weight: 600;
  text-underline-offset: 3px;
}

button,
input,
textarea {
  font: inherit;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--green);
  outline-offset: 2px;
}

.icon {
  width: 1.25rem;
  height: 1.25rem;
  flex: none;
}

.muted {
  color: var(--muted);
}

.lead {
  font-size: 1.25rem;
  font-weight: 700;
}

.figure {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}

.nowrap {
  white-space: nowrap;
}

/* Tones, shared by pills, notices, icon circles, timeline dots and verdicts. */
.neutral {
  background: var(--fill);
  color: var(--muted);
}

.success {
  background: var(--green-tint);
  color: var(--green-dark);
}

.warning {
  background: #ffedd5;
  color: #9a3412;
}

.danger {
  background: #fee2e2;
  color: var(--red);
}

.info {
  background: #dbeafe;
  color: #1d4ed8;
}
