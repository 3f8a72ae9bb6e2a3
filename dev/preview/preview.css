:root {
  color-scheme: light dark;
  --page: #e8ebee;
  --surface: #ffffff;
  --fill: #f3f4f6;
  --border: #e5e7eb;
  --text: #0f172a;
  --muted: #4b5563;
  --accent: #15803d;
  --accent-tint: #dcfce7;
  --danger: #b91c1c;
  --font-regular: inter-regular, system-ui, sans-serif;
  --font-medium: inter-medium, system-ui, sans-serif;
  --font-semibold: inter-semibold, system-ui, sans-serif;

  --screen-top: 0px;
  --screen-left: 0px;
  --screen-width: 100vw;
  --screen-height: 100dvh;
  --screen-radius: 0px;
  --safe-area-top: 0px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #050908;
    --surface: #151e1b;
    --fill: #212c28;
    --border: #2c3934;
    --text: #f1f5f3;
    --muted: #a9b6b0;
    --accent: #4ade80;
    --accent-tint: #143723;
    --danger: #fca5a5;
  }
}

@media (min-width: 820px) {
  :root {
    --panel-width: 340px;
    --panel-gap: 48px;
    --screen-width: 390px;
    --screen-height: min(844px, 100vh - 40px);
    --screen-top: round((100vh - var(--screen-height)) / 2, 1px);
    --screen-left: round(
      (100vw - var(--screen-width) - var(--panel-gap) - var(--panel-width)) / 2,
      1px
    );
    --screen-radius: 46px;
    --safe-area-top: 47px;
  }
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}
