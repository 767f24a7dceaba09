.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  container-type: inline-size;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border-bottom: 1px solid var(--border);
}
.card-body {
  padding: 16px;
}
.setting {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: 52px;
  padding: 12px 16px;
}
.setting > :first-child {
  flex: 1 1 140px;
}
.setting + .setting {
  border-top: 1px solid var(--border);
}

.figures {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
}
.figure {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
}
.figure + .figure {
  border-left: 1px solid var(--border);
}
.figure strong {
  font-size: 24px;
  line-height: 30px;
  font-weight: 500;
  font-variant-numeric: tabular-nums;
  letter-spacing: -0.02em;
}
progress {
  width: 100%;
  height: 6px;
  margin-top: 6px;
  border: 0;
  border-radius: 4px;
  background: var(--border);
  appearance: none;
  overflow: hidden;
}
progress::-webkit-progress-bar {
  background: var(--border);
}
progress::-webkit-progress-value {
  background: var(--text-primary);
}
progress::-moz-progress-bar {
  background: var(--text-primary);
}

.success {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}
.danger {
  --tone: var(--danger);
  --tone-surface: var(--danger-surface);
}
.info {
  --tone: var(--info);
  --tone-surface: var(--info-surface);
}
.accent {
  --tone: var(--accent);
  --tone-surface: var(--accent-surface);
}
.neutral {
  --tone: var(--control-border);
  --tone-surface: var(--surface);
}
.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tone-surface);
}
.banner .button {
  background: var(--background);
}
.status {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
.status::before {
  content: "";
  flex: none;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: var(--tone);
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 8px;
  max-width: 460px;
  margin: auto;
  padding: 48px 16px;
  text-align: center;
}
.empty .icon {
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  padding: 16px;
  border-radius: 50%;
  background: var(--surface);
}
.empty .button {
  margin-top: 8px;
}
code {
  padding: 12px;
  border-radius: 12px;
  background: var(--surface);
  font:
    12px/16px ui-monospace,
    monospace;
  word-break: break-all;
  user-select: all;
}
code.secret {
  padding: 16px;
  background: var(--accent-surface);
  font-size: 18px;
  line-height: 24px;
}
.setup-code {
  align-self: center;
  border-radius: 12px;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th {
  height: 40px;
  color: var(--text-secondary);
  font-size: 12px;
  line-height: 16px;
  font-weight: 500;
  text-align: left;
  overflow-wrap: normal;
}
/* In a table of up to four columns, long values elsewhere must not squeeze the title. */
th:first-child:nth-last-child(-n + 4):not(.compact) {
  width: 28%;
}
th,
td {
  padding: 8px 16px;
}
td {
  height: 52px;
  border-top: 1px solid var(--border);
}
time {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.number {
  text-align: right;
  font-variant-numeric: tabular-nums;
}
td.number,
td.compact {
  white-space: nowrap;
}
td.actions > div {
  display: flex;
  justify-content: end;
  gap: 8px;
}
th.actions span {
  position: absolute;
  clip-path: inset(50%);
  width: 1px;
  overflow: hidden;
}
.cell-title {
  font-weight: 500;
  text-decoration: none;
}
a.cell-title:hover {
  text-decoration: underline;
}
tbody tr:has(a.cell-title):hover {
  background: color-mix(in srgb, var(--surface) 50%, transparent);
}
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border-top: 1px solid var(--border);
}
.pager span {
  margin-right: auto;
}

@container (max-width: 719px) {
  .figures {
    grid-template-columns: 1fr 1fr;
  }
  .figure:nth-child(odd) {
    border-left: 0;
  }
  .figure:nth-child(n + 3) {
    border-top: 1px solid var(--border);
  }
  .figure strong {
    font-size: 18px;
    line-height: 24px;
  }
  .status {
    white-space: normal;
  }
  thead {
    display: none;
  }
  tr {
    display: flex;
    flex-direction: column;
    gap: 4px;
    padding: 12px 16px;
  }
  tr + tr {
    border-top: 1px solid var(--border);
  }
  td {
    display: flex;
    gap: 12px;
    height: auto;
    padding: 0;
    border: 0;
  }
  td:has(> div:empty) {
    display: none;
  }
  td:not(:first-child, .actions)::before {
    content: attr(data-label);
    flex: 0 0 38%;
    overflow-wrap: normal;
    color: var(--text-secondary);
    text-align: left;
    white-space: normal;
  }
  td.actions > div {
    flex-wrap: wrap;
    justify-content: start;
    padding-top: 4px;
  }
}
