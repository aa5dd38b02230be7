.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  box-shadow: 0 2px 6px var(--divider);
  padding: 20px;
}
.chip {
  align-items: center;
  background: var(--tone-fill);
  border-radius: 999px;
  color: var(--tone-text);
  display: inline-flex;
  font-size: 0.8125rem;
  font-weight: 600;
  gap: 4px;
  padding: 4px 12px;
  white-space: nowrap;
}
.tile {
  background: var(--tone-fill);
  border-radius: var(--control-radius);
  color: var(--tone-text);
  display: grid;
  flex: none;
  font-size: 1.125rem;
  height: 48px;
  place-items: center;
  width: 48px;
}
.notice {
  background: var(--tone-fill);
  border-radius: var(--control-radius);
  color: var(--tone-text);
  display: flex;
  gap: 12px;
  padding: 14px 16px;
}
.notice .icon {
  padding-top: 2px;
}
.empty-state {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding-block: 32px;
  text-align: center;
}

.list {
  overflow: hidden;
  padding: 0;
}
.list > li + li {
  border-top: 1px solid var(--divider);
}
.list-row {
  align-items: center;
  color: inherit;
  display: flex;
  gap: 12px;
  outline-offset: -3px;
  padding: 16px 20px;
  text-decoration: none;
}
a.list-row:is(:hover, :active) {
  background: var(--background);
}
.list-row > .icon {
  color: var(--text-secondary);
}
@media (width <= 640px) {
  .list-row {
    align-items: start;
    padding-inline: 16px;
  }
  .list-row > .icon {
    display: none;
  }
}
.list-content {
  align-items: center;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 8px 16px;
  min-width: 0;
}
.list-text {
  flex: 1 1 200px;
}
.plain-list .list-row {
  border-top: 1px solid var(--divider);
  padding: 12px 0;
}
.plain-list li:last-child .list-row {
  padding-bottom: 0;
}

.facts > div {
  border-top: 1px solid var(--divider);
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding-block: 12px;
}
.facts > div:last-child {
  padding-bottom: 0;
}
.facts dt {
  color: var(--text-secondary);
  flex: none;
  max-width: 60%;
}
.facts dd {
  font-weight: 600;
  text-align: right;
}
.multiline {
  white-space: pre-line;
}

.progress {
  display: flex;
}
.progress li {
  color: var(--text-secondary);
  display: grid;
  flex: 1;
  font-size: 0.8125rem;
  gap: 4px;
  justify-items: center;
  position: relative;
}
.progress li + li::before {
  border-top: 2px solid var(--border);
  content: '';
  inset: 11px calc(50% + 12px) auto calc(-50% + 12px);
  position: absolute;
}
.progress .done + li::before {
  border-color: var(--primary);
}
.progress-marker {
  border: 2px solid var(--border);
  border-radius: 50%;
  color: var(--surface);
  display: grid;
  font-size: 0.75rem;
  height: 24px;
  place-items: center;
  width: 24px;
}
.done .progress-marker {
  background: var(--primary);
  border-color: var(--primary);
}
.progress [aria-current='step'] {
  color: var(--text);
  font-weight: 700;
}
[aria-current='step'] .progress-marker {
  border: 7px solid var(--accent);
}

.stats {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(132px, 1fr));
}
.stats a {
  color: inherit;
  display: grid;
  gap: 8px;
  justify-items: start;
  padding: 16px;
  text-decoration: none;
}
.stats .amount {
  font-size: clamp(1.5rem, 6vw, 2.25rem);
}
.stats a:is(:hover, [aria-current='true']) {
  border-color: var(--primary);
  box-shadow: inset 0 0 0 1px var(--primary);
}

.pager {
  justify-content: center;
}
.two-column-facts .facts {
  column-gap: 32px;
  columns: 200px 2;
}
