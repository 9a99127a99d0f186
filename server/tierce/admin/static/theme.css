@font-face {
  font-family: Inter;
  src: url("inter-regular.woff2");
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url("inter-semibold.woff2");
}
@font-face {
  font-family: "Source Serif 4";
  font-weight: 600 700;
  src: url("source-serif-semibold.woff2");
}

/* The app's colour tokens. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f6, #0c1117);
  --surface: light-dark(#ffffff, #161d26);
  --border: light-dark(#e5e7eb, #2b3542);
  --border-control: light-dark(#c4c9d2, #465363);
  --border-strong: light-dark(#7f8896, #738092);
  --text: light-dark(#111827, #f3f4f6);
  --text-muted: light-dark(#5b6472, #9ca6b4);
  --primary: light-dark(#047857, #34d399);
  --on-primary: light-dark(#ffffff, #04281c);
  --primary-subtle: light-dark(#e3f8ee, #0f3328);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-subtle: light-dark(#feecec, #3b1a1e);
  --warning: light-dark(#92400e, #fcd34d);
  --warning-subtle: light-dark(#fef3c7, #372b0e);
  --info: light-dark(#1d4ed8, #93c5fd);
  --info-subtle: light-dark(#e8f0fe, #16294a);
  --hero-start: light-dark(#064e3b, #052e24);
  --hero-end: light-dark(#047857, #065f46);
  --on-hero: #ffffff;
  --serif: "Source Serif 4", Georgia, serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  font:
    14px/20px Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  background: var(--background);
  overflow-wrap: break-word;
}

h1 {
  font: 600 28px/36px var(--serif);
}

h2 {
  font-size: 16px;
}

a {
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

small {
  display: block;
  font-size: 13px;
}

:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: 2px;
}

.muted {
  color: var(--text-muted);
}

.primary {
  color: var(--primary);
  background: var(--primary-subtle);
}

.danger {
  color: var(--danger);
  background: var(--danger-subtle);
}

.warning {
  color: var(--warning);
  background: var(--warning-subtle);
}

.info {
  color: var(--info);
  background: var(--info-subtle);
}
