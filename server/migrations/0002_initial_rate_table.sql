INSERT INTO rate_tables (
  version, consolation_by_grade, lost_income_rate, daily_allowance, per_visit_allowance,
  min_monthly_income, source, published_at
) VALUES (
  '2026-01',
  '[2000000, 1760000, 1520000, 1280000, 750000, 500000, 400000, 300000, 250000, 200000, 200000, 150000, 150000, 150000]',
  0.85, 12090, 8000, 3284525,
  '개인용 자동차보험 약관 대인배상 지급기준, 2026년 상반기 일용근로자 임금',
  '2026-01-01T00:00:00+09:00'
);
