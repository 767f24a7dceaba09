* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  min-height: 100vh;
  background: var(--background);
  color: var(--text-primary);
  font:
    400 14px/20px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font:
    500 24px/30px Inter,
    system-ui,
    sans-serif;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 16px;
  line-height: 24px;
  font-weight: 500;
}
a {
  color: inherit;
}
:focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}
.secondary,
.caption {
  color: var(--text-secondary);
}
.caption {
  font-size: 12px;
  line-height: 16px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.stack,
.page,
.card-body,
.signed-out {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 24px;
  width: 240px;
  height: 100vh;
  padding: 24px 12px 16px;
  border-right: 1px solid var(--border);
  overflow-y: auto;
}
.sidebar a {
  text-decoration: none;
}
.skip-link:not(:focus) {
  position: absolute;
  top: -100px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  font-size: 18px;
  font-weight: 500;
  white-space: nowrap;
}
.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}
.sidebar nav a,
.account-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: var(--control-height);
  padding: 0 12px;
  border-radius: 28px;
  color: var(--text-secondary);
  white-space: nowrap;
}
.sidebar nav a:hover,
.account-link:hover {
  background: var(--surface);
  color: var(--text-primary);
}
.sidebar nav a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 500;
}
.account {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
}
.account-link {
  width: 100%;
  color: var(--text-primary);
}
.account-link span {
  overflow: hidden;
  text-overflow: ellipsis;
}

.page {
  flex: 1;
  max-width: 1280px;
  padding: 24px 32px 48px;
}
.page.narrow {
  max-width: 704px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  margin-bottom: 8px;
}
.page-title {
  flex: 1 1 200px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}
.signed-out {
  width: 400px;
  margin: auto;
  padding: 32px 16px 96px;
}
.signed-out .form-buttons .button {
  flex: 1;
  min-height: 48px;
}

@media (max-width: 1099px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* The menu is part of the sidebar in a wide window, and a popover in a narrow one. */
@media (min-width: 900px) {
  .menu {
    display: contents;
    color: inherit;
  }
  .sidebar .menu-button {
    display: none;
  }
}

@media (max-width: 899px) {
  body {
    flex-direction: column;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    justify-content: space-between;
    width: auto;
    height: auto;
    padding: 8px 16px 8px 8px;
    border-right: 0;
    border-bottom: 1px solid var(--border);
  }
  .menu {
    inset: 56px 16px auto auto;
    width: 272px;
    max-height: calc(100vh - 72px);
    padding: 12px;
    border: 1px solid var(--border);
    border-radius: 28px;
    background: var(--background);
    color: inherit;
    box-shadow: 0 8px 32px rgb(0 0 0 / 20%);
  }
  .account {
    margin-top: 8px;
    padding-top: 8px;
    border-top: 1px solid var(--border);
  }
  .page {
    padding: 16px 16px 32px;
  }
  .signed-out {
    max-width: 100%;
  }
}
