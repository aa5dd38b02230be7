export const claim = {
  steps: { record: 'Record', treatment: 'Treatment', estimate: 'Estimate', send: 'Send' },
  deadlinesTitle: 'Deadlines',
  allPassed: 'All have passed',
  passed: 'Passed',
  dueToday: 'Due today',
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  noGrade:
    'Grades 12–14 have earlier deadlines. Choose your injury grade to see whether they apply.',
  countingNote: 'Each period is counted from the accident date, which is the cautious reading.',
  deadlines: {
    medicalCertificate: {
      title: 'Medical certificate (4\u00A0weeks)',
      instruction:
        "If treatment will last beyond 4 weeks, give the insurer a medical certificate by this date. Without it, the insurer's payment guarantee ends.",
      dueIn_one: 'Medical certificate due in {{count}} day',
      dueIn_other: 'Medical certificate due in {{count}} days',
      dueToday: 'Medical certificate due today',
      dueOn: 'Medical certificate due by {{date}}',
      reminder: 'Needed to continue treatment after {{date}}.',
    },
    treatmentRecords: {
      title: 'Treatment records (7\u00A0weeks)',
      instruction:
        'If treatment will last beyond 8 weeks, give the insurer your treatment records by this date. An outside review follows.',
      dueIn_one: 'Treatment records due in {{count}} day',
      dueIn_other: 'Treatment records due in {{count}} days',
      dueToday: 'Treatment records due today',
      dueOn: 'Treatment records due by {{date}}',
      reminder: 'Send them by {{date}} to continue treatment beyond 8 weeks.',
    },
    claimExpiry: {
      title: 'Last day to claim (3\u00A0years)',
      instruction:
        'Your claim lapses after 3 years. Make it, or get advice, well before this date.',
      dueIn_one: 'Your claim lapses in {{count}} day',
      dueIn_other: 'Your claim lapses in {{count}} days',
      dueToday: 'Today is the last day to claim',
      dueOn: 'Claim by {{date}}',
      reminder: 'Make your claim by {{date}}.',
    },
  },
};
