import { THEME_CSS } from './theme.js';

export const PUBLIC_CSS = `${THEME_CSS}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, 'Apple SD Gothic Neo', 'Malgun Gothic', 'Noto Sans KR', sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
  print-color-adjust: exact;
}

header {
  background: linear-gradient(170deg, var(--primary-light), var(--primary-dark));
  border-bottom: 3px solid var(--accent);
  color: var(--surface);
}
header > div, main { max-width: 680px; margin: 0 auto; padding: 20px; }
.brand { display: flex; align-items: center; gap: 8px; color: var(--accent-on-dark); font-weight: 600; }
.logo { width: 26px; height: 26px; color: var(--surface); }
h1 { margin-top: 12px; font-size: 1.625rem; line-height: 1.25; }
.subtitle { margin-top: 6px; color: var(--text-secondary-on-dark); font-size: 0.875rem; }

main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding-bottom: 40px; }
.card { padding: 20px; border: 1px solid var(--border); border-radius: 18px; background: var(--surface); }
h2, dt { color: var(--text-secondary); font-size: 0.875rem; font-weight: 400; }
/* Shrinks on a narrow phone, so that ten digits stay on one line. */
.total { font-size: min(2.25rem, 12.5vw - 16px); font-weight: 700; line-height: 1.3; letter-spacing: -0.02em; }
.total, .line, .sum, dd { font-variant-numeric: tabular-nums; }

.bar { display: block; width: 100%; height: 12px; margin: 12px 0 16px; border-radius: 6px; }
.bar rect { fill: var(--series); }
.consolation { --series: var(--accent); }
.lostIncome { --series: var(--primary); }
.otherDamages { --series: var(--chart-blue); }
.futureTreatment { --series: var(--chart-teal); }

.line {
  display: grid;
  grid-template: 'label amount' 'basis basis' / 1fr auto;
  column-gap: 12px;
  padding: 12px 0 12px 20px;
  border-top: 1px solid var(--divider);
}
.label { grid-area: label; font-weight: 600; overflow-wrap: normal; }
.label::before {
  content: '';
  display: inline-block;
  width: 10px;
  height: 10px;
  margin: 0 10px 0 -20px;
  border-radius: 3px;
  background: var(--series);
}
.amount { grid-area: amount; font-weight: 600; white-space: nowrap; }
.deduction .amount { color: var(--danger); }
.basis { grid-area: basis; color: var(--text-secondary); font-size: 0.875rem; }
.sum {
  display: flex;
  justify-content: space-between;
  padding-top: 12px;
  border-top: 2px solid var(--primary);
  font-size: 1.125rem;
  font-weight: 700;
}

dl { display: grid; grid-template-columns: repeat(2, 1fr); gap: 16px; }
dd { font-weight: 600; }
.fault { grid-column: 1 / -1; padding-top: 16px; border-top: 1px solid var(--divider); }
.fault dd + dd { color: var(--text-secondary); font-size: 0.875rem; font-weight: 400; }
.message { margin-top: 8px; padding-left: 12px; border-left: 3px solid var(--accent); white-space: pre-wrap; }
.notice { padding: 16px 20px; border-radius: 14px; background: var(--warning-fill); color: var(--warning); font-size: 0.875rem; }
.notice strong { display: block; font-size: 1rem; }
footer { color: var(--text-secondary); font-size: 0.8125rem; text-align: center; }

.status { padding: 40px 24px 32px; text-align: center; }
.status svg { width: 64px; height: 64px; padding: 16px; border-radius: 18px; background: var(--warning-fill); color: var(--warning); }
.status h1 { font-size: 1.25rem; }
.status p { margin-top: 8px; color: var(--text-secondary); }
.status section + section { margin-top: 24px; padding-top: 12px; border-top: 1px solid var(--divider); }

@media (max-width: 359px) {
  header > div, main, .card { padding-inline: 14px; }
}
@media (min-width: 600px) {
  .line { grid-template: 'label basis amount' / 12em 1fr auto; align-items: baseline; }
  dl { grid-template-columns: repeat(4, 1fr); }
}

@page { size: A4; margin: 14mm 16mm; }
@media print {
  html { font-size: 9.5pt; }
  body, .card { background: none; }
  header { background: none; color: var(--primary); }
  header > div, main { max-width: none; padding: 0 0 12px; }
  .brand, .logo { color: var(--primary); }
  .subtitle { color: var(--text-secondary); }
  main { gap: 10px; padding: 14px 0 0; }
  .card, .notice { padding: 12px 16px; border-radius: 10px; }
  .bar { margin: 6px 0 10px; }
  .line { padding-block: 6px; }
  .sum, .fault { padding-top: 9px; }
  dl { gap: 8px 16px; }
  /* A message made of many short lines would otherwise need a second page. */
  .message { white-space: normal; word-break: normal; }
}
`;
