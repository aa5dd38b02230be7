export const offerCheck = {
  title: "Check the insurer's offer",
  lowFigure: 'Low figure',
  estimate: 'Your estimate',
  offer: 'Their offer',
  offerPin: 'Offer',
  gap: 'An insurer may count up to {{amount}} less',
  noGap: 'The usual grounds do not lower your estimate',
  noOffer: 'Enter their offer below to see where it stands.',
  positions: {
    below: {
      title: 'The offer is {{fromLowFigure}} below the low figure',
      text: 'It is {{fromEstimate}} below your estimate. The grounds listed here do not explain all of that.',
    },
    inside: {
      title: 'The offer is {{fromEstimate}} below your estimate',
      text: 'It lies within the range, {{fromLowFigure}} above the low figure.',
    },
    equal: {
      title: 'The offer equals your estimate',
      text: 'It may or may not cover things that the estimate leaves out.',
    },
    above: {
      title: 'The offer is {{fromEstimate}} above your estimate',
      text: 'It may cover things that the estimate leaves out, such as lasting disability.',
    },
  },
  offerAmount: "Insurer's offer",
  offerAmountHint: 'The settlement that the handler proposed.',
  paidTreatmentAmount: 'Treatment bills paid so far',
  paidTreatmentAmountHint: 'What the insurer has paid your hospitals. The handler can tell you.',
  privateNote:
    'Saved as you type, for you alone. These amounts never reach a link, a sample or a partner.',
  groundsTitle: 'Why an insurer may pay less',
  noGrounds: 'None of the usual grounds changes your amount.',
  doesNotApply: 'Does not apply to me',
  notCounted: 'Not counted',
  grounds: {
    minMonthlyIncome: {
      title: 'Actual pay, with no floor',
      reason: 'An employee gets their proven pay, even when it is below the daily-labourer wage.',
      evidence: 'Evidence: your last three payslips, allowances included.',
    },
    noIncome: {
      title: 'No job, no lost income',
      reason: 'People with no job, students and pensioners get no lost income, but homemakers do.',
      evidence:
        'Evidence: proof of income. A homemaker shows family records and switches this off.',
    },
    daysOffBeyondHospital: {
      title: 'Only hospital days count',
      reason:
        'The policy allows days off within the treatment period, but insurers usually count hospital days only.',
      evidence:
        "Evidence: a doctor's note that you could not work, and proof that your income fell.",
    },
    dailyAllowance: {
      title: 'Meals in hospital',
      reason:
        'The daily allowance pays for meals, so nothing is paid for meals that the hospital provided.',
      evidence: 'Evidence: a hospital bill that shows no meals.',
    },
    futureTreatment: {
      title: 'Fault on future treatment',
      reason: 'An insurer reduces future treatment by your share of fault too.',
      evidence: 'Evidence: anything that lowers your fault share, such as dashcam video.',
    },
    minorFutureTreatment: {
      title: 'No future treatment',
      reason: 'For grades 12–14 an insurer may refuse to pay for future treatment.',
      evidence: "Evidence: a doctor's note on the treatment that you still need.",
    },
    paidTreatmentOffset: {
      title: 'Your share of treatment bills',
      reason: 'Your fault share of the bills that the insurer has paid comes off the settlement.',
      evidence:
        "Evidence: the insurer's list of payments, and anything that lowers your fault share.",
    },
  },
  finalTitle: 'Settling normally closes the claim',
  finalText: 'These figures are a reference. Whether to accept is your decision.',
  nextTitle: 'What you can do next',
};
