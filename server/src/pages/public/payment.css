:root {
  color-scheme: light dark;
  --background: #f9fafb;
  --surface: #fff;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --field-border: #6b7280;
  --text: #0f172a;
  --muted: #4b5563;
  --green: #15803d;
  --green-text: #15803d;
  --notice: #ffedd5;
  --notice-text: #9a3412;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220;
    --surface: #151e2e;
    --fill: #1f2a3d;
    --border: #2b3850;
    --field-border: #94a3b8;
    --text: #f1f5f9;
    --muted: #b0bccd;
    --green-text: #4ade80;
    --notice: #43200b;
    --notice-text: #fdba74;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 440px;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/20px 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 28px;
  line-height: 34px;
}

h1.message {
  font-size: 20px;
  line-height: 26px;
  text-align: center;
}

:focus-visible {
  outline: 2px solid var(--green-text);
  outline-offset: 2px;
}

.brand {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  padding-bottom: 16px;
  font-size: 20px;
  font-weight: 700;
}

.card,
form {
  display: grid;
  gap: 12px;
}

.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(15 23 42 / 10%);
}

.columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

.summary {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 8px 12px;
  padding-bottom: 16px;
  border-bottom: 1px solid var(--border);
}

.summary dt,
.hint {
  color: var(--muted);
}

.summary dd {
  font-weight: 600;
  text-align: end;
}

.notice,
.hint {
  font-size: 13px;
  line-height: 18px;
}

.notice {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--notice);
  color: var(--notice-text);
  font-weight: 600;
}

.error {
  color: var(--danger);
}

label {
  display: grid;
  gap: 6px;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--field-border);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 17px;
  font-weight: 400;
  font-variant-numeric: tabular-nums;
}

.card-field {
  height: 64px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 56px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-size: 17px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.button.primary {
  background: var(--green);
  color: #fff;
}

.button.danger {
  color: var(--danger);
}

.button.plain {
  min-height: 44px;
  background: none;
  color: var(--green-text);
  font-size: 15px;
}
