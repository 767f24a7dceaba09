.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--control-height);
  padding: 4px 16px;
  border: 1px solid transparent;
  border-radius: 28px;
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
}
.button:hover {
  background: var(--border);
}
.button:active {
  opacity: 0.7;
}
.button.small {
  min-height: var(--small-control-height);
  padding: 0 12px;
  white-space: nowrap;
}
.button.round {
  width: var(--control-height);
  padding: 0;
}
.button.ghost:not(:hover) {
  background: none;
  color: var(--text-secondary);
}
.button.danger {
  background: var(--danger-surface);
  color: var(--danger);
}
.button.filled {
  background: var(--text-primary);
  color: var(--background);
}
.button.destructive {
  background: var(--danger);
  color: var(--background);
}
.button:is(.filled, .destructive, .danger):hover {
  filter: contrast(0.85);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field label {
  font-weight: 500;
}
.field-error {
  color: var(--danger);
}
input:not([type="checkbox"]),
select,
textarea {
  width: 100%;
  min-height: var(--control-height);
  padding: 9px 12px;
  border: 1px solid var(--control-border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
input[type="date"],
select {
  height: var(--control-height);
  padding-block: 0;
}
/* The native arrow ignores padding, so two gradients draw one. */
select {
  padding-right: 32px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--text-secondary) 50%),
    linear-gradient(135deg, var(--text-secondary) 50%, transparent 50%);
  background-position:
    right 19px center,
    right 14px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}
textarea {
  field-sizing: content;
  resize: vertical;
}
::placeholder {
  color: var(--text-secondary);
}
.field :focus-visible {
  outline-offset: -1px;
}
.field [aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field input[type="file"] {
  padding: 16px;
  border-style: dashed;
  color: var(--text-secondary);
}
::file-selector-button {
  min-height: var(--small-control-height);
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 28px;
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--control-height);
  margin-top: 24px;
  white-space: nowrap;
}
.checkbox input {
  width: 18px;
  height: 18px;
  accent-color: var(--text-primary);
}
.form-buttons {
  padding-top: 8px;
}

.search {
  display: flex;
  gap: 8px;
  max-width: 520px;
}
.search input[type="search"] {
  padding-inline: 16px;
  border-color: transparent;
  border-radius: 28px;
  background: var(--surface);
}
.field-row {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
  min-width: 0;
  padding: 0;
  border: 0;
}
.field-row .field {
  flex: 1 1 140px;
}
.field-row > .button {
  margin-top: 24px;
}
fieldset.field-row {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
