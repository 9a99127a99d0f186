body {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr);
  min-height: 100vh;
}

main,
.stack,
.sidebar,
.sidebar nav {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  max-width: 1120px;
  gap: 16px;
  padding: 32px;
}

.sidebar {
  position: sticky;
  top: 0;
  height: 100vh;
  gap: 24px;
  padding: 32px 16px 16px;
  color: var(--on-hero);
  background: linear-gradient(160deg, var(--hero-start), var(--hero-end));
  a,
  .button {
    color: inherit;
  }
  nav {
    gap: 2px;
  }
  nav a {
    padding: 12px;
    border-radius: 10px;
  }
  [aria-current] {
    background: rgb(0 0 0 / 25%);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  font: 600 28px var(--serif);
  img {
    width: 1.4em;
  }
}

.account {
  display: flex;
  flex-wrap: wrap;
  margin-top: auto;
  strong {
    width: 100%;
    padding: 0 14px;
  }
}

.signed-out {
  grid-template-columns: 1fr 1fr;
  main {
    justify-content: center;
    width: min(100%, 480px);
    margin: 0 auto;
  }
  .brand {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    font-size: 44px;
  }
}

.page-heading,
.actions,
.search {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.page-heading {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 640px) 300px;
  align-items: start;
  gap: 16px;
}

.form {
  max-width: 640px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 1px 3px rgb(17 24 39 / 5%);
  &.reported {
    border-color: var(--danger);
  }
  &.empty {
    padding: 48px 16px;
    font: 600 20px/26px var(--serif);
    text-align: center;
  }
  video {
    width: 100%;
    border-radius: 8px;
  }
}

.table {
  padding: 0;
  overflow-x: auto;
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 10px 16px;
    text-align: left;
  }
  th {
    font-size: 12px;
    color: var(--text-muted);
  }
  td {
    border-top: 1px solid var(--border);
  }
}

.message-text {
  white-space: pre-wrap;
}

.preview {
  max-width: 640px;
  font:
    17px/26px Georgia,
    serif;
  > * + * {
    margin-top: 12px;
  }
  h2 {
    font: 600 20px/26px var(--serif);
  }
  .example {
    padding: 24px;
    border: 1px dashed var(--border-strong);
    border-radius: 10px;
    text-align: center;
  }
}

.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 12px;
  .card {
    break-inside: avoid;
    border: 1px dashed var(--border-strong);
  }
  code {
    font-size: 22px;
    font-weight: 600;
    letter-spacing: 1px;
  }
}

@media (width < 900px) {
  body,
  .signed-out,
  .columns {
    grid-template-columns: minmax(0, 1fr);
    align-content: start;
  }
  main {
    padding: 16px;
  }
  .sidebar {
    position: static;
    height: auto;
    gap: 8px;
    padding: 16px 4px 4px;
    nav {
      flex-direction: row;
      overflow-x: auto;
      white-space: nowrap;
    }
  }
}

@media print {
  :root {
    color-scheme: light;
  }
  body {
    display: block;
    background: none;
  }
  .sidebar,
  .notice,
  .page-heading {
    display: none;
  }
}
