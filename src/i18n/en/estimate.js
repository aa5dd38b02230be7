export const estimate = {
  total: 'Estimated settlement',
  referenceOnly: 'A reference only, not an absolute standard. Rate table {{version}}.',
  compare: 'Compare similar cases',
  send: 'Send to insurer',
  noGradeText: 'The estimate starts from your injury grade. You can find it by your diagnosis.',
  chooseGrade: 'Find my grade',
  noRates: 'Connect once to load rates.',
  noRatesText: 'After that, estimates work without a connection.',
  lowFigure: 'Their figure may be as low as {{amount}}',
  sameFigure: 'Their usual grounds leave it at {{amount}}',
  ratesChangedTitle: 'New rates changed your estimate',
  ratesChangedText:
    'Your last saved estimate was {{previous}}. With the new rates it is {{current}}.',
  ratesChangedAfterEdit: 'The amount below uses the new rates and your latest details.',
  saveWithNewRates: 'Save with the new rates',
  seriousTitle: 'Your claim may be well above this',
  seriousText:
    'At grades 1–11, disability, nursing or later surgery can add a lot. Ask an adjuster for free.',
  askAdjuster: 'Ask an adjuster for free',
  exclusionsTitle: 'Not in this estimate',
  exclusions: [
    'Treatment bills',
    'Nursing costs, for grades 1–5',
    'Lasting disability and future surgery',
    'Vehicle repair and rental',
  ],
};
