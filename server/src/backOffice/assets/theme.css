/* Adds to the colours in views/theme.js. */
:root {
  --surface-on-dark: rgb(255 255 255 / 12%);
  --input-border: #8d8672;
  --header-gradient: linear-gradient(170deg, var(--primary-light), var(--primary-dark));
  --card-radius: 18px;
  --control-radius: 14px;
}

.tone-success {
  --tone-text: #115e59;
  --tone-fill: #ddf0ec;
}
.tone-warning {
  --tone-text: var(--warning);
  --tone-fill: var(--warning-fill);
}
.tone-danger,
.button.danger {
  --tone-text: var(--danger);
  --tone-fill: #f8e4de;
}
.tone-info {
  --tone-text: var(--primary);
  --tone-fill: #e3ebf6;
}
.tone-neutral {
  --tone-text: var(--text-secondary);
  --tone-fill: #eee9de;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    'Apple SD Gothic Neo',
    'Malgun Gothic',
    'Noto Sans CJK KR',
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  word-break: keep-all;
}
h1 {
  font-size: 1.625rem;
  letter-spacing: -0.02em;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
ul,
ol {
  list-style: none;
  padding: 0;
}
a {
  color: var(--primary);
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
.icon {
  display: inline-flex;
  flex: none;
}
.icon svg {
  height: 1.25em;
  width: 1.25em;
}
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.amount {
  font-size: 2.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.2;
}
