.button {
  align-items: center;
  background: var(--primary);
  border: 1px solid var(--primary);
  border-radius: var(--control-radius);
  color: var(--surface);
  cursor: pointer;
  display: inline-flex;
  font-weight: 600;
  gap: 8px;
  justify-content: center;
  min-height: 54px;
  padding: 4px 20px;
  text-align: center;
  text-decoration: none;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active,
.button[aria-busy] {
  opacity: 0.7;
}
.button[aria-busy]::after {
  animation: spin 1s linear infinite;
  border: 2px dotted;
  border-radius: 50%;
  content: '';
  height: 16px;
  width: 16px;
}
@media (prefers-reduced-motion: no-preference) {
  @keyframes spin {
    to {
      rotate: 1turn;
    }
  }
}
.button.outline {
  background: var(--surface);
  color: var(--primary);
}
.button.accent {
  background: var(--accent);
  border-color: var(--accent);
  color: var(--text);
}
.button.on-dark {
  background: var(--surface-on-dark);
  border-color: transparent;
}
.button.danger {
  background: var(--tone-fill);
  border-color: var(--tone-fill);
  color: var(--tone-text);
}
.button.compact,
.title-bar .button {
  font-size: 0.9375rem;
  min-height: 44px;
  padding-inline: 16px;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.button-row > * {
  flex: 1 1 auto;
}
details[open] > summary {
  margin-bottom: 16px;
}
summary.button {
  display: flex;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.filters a {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--input-border);
  border-radius: 999px;
  display: flex;
  font-size: 0.875rem;
  font-weight: 600;
  min-height: 44px;
  padding-inline: 16px;
  text-decoration: none;
}
.filters a:is(:hover, :active) {
  background: var(--divider);
}
.filters a[aria-current='true'] {
  background: var(--primary);
  border-color: var(--primary);
  color: var(--surface);
}

.field-grid {
  display: grid;
  gap: 16px 12px;
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
}
.field-grid.dense {
  grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
}
.search-form {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.search-form .button {
  flex: 1 1 80px;
}
.search-form .field {
  flex: 1 1 140px;
}
.search-form .field:first-of-type {
  flex: 3 1 220px;
}
.field {
  align-content: start;
  display: grid;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr);
}
.field label {
  font-size: 0.875rem;
  font-weight: 600;
}
.control {
  align-items: center;
  background: var(--surface);
  border: 1px solid var(--input-border);
  border-radius: var(--control-radius);
  display: flex;
}
.control:focus-within {
  border-color: var(--primary);
  box-shadow: 0 0 0 2px var(--primary);
}
.control:not(:focus-within):has([aria-invalid='true']) {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.control > :is(input, select, textarea) {
  background: none;
  border: 0;
  min-height: 52px;
  min-width: 0;
  outline: 0;
  padding: 12px 14px;
  width: 100%;
}
.control > select {
  margin-right: 12px;
  padding-right: 0;
}
.control > .secondary {
  flex: none;
  padding-right: 14px;
}
.control > input:has(+ .secondary) {
  padding-right: 4px;
}
::file-selector-button {
  background: var(--divider);
  border: 0;
  border-radius: 10px;
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  margin-right: 12px;
  padding: 10px 16px;
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.checkbox {
  align-items: center;
  cursor: pointer;
  display: flex;
  gap: 12px;
  min-height: 44px;
  padding-block: 4px;
}
.checkbox input {
  accent-color: var(--primary);
  flex: none;
  height: 24px;
  width: 24px;
}
.checkbox-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
}
