export const privacy = {
  title: 'Privacy',
  topics: {
    stored: {
      title: 'What we store',
      items: [
        'The phone number or e-mail that you sign in with, and your name and callback number if you give them.',
        'Your accidents, injuries, income, estimates, insurer links and requests. Injury details are health data, stored only with your consent.',
        'A copy on this phone, so that the app works offline. Signing out erases it. An iPhone includes it in your own backups.',
        'Our logs hold which kind of call was made and how long it took, not who made it.',
      ],
    },
    access: {
      title: 'Who sees it',
      items: [
        'Only you see your records in Jemok.',
        'A link that you share shows its holder the estimate, its basis (income included) and your message. We add no name or contact. It ends after 30 days, or when you revoke it.',
        'A hospital, repair shop, rental desk or adjuster, and our staff who forward the request, see only the details that you agreed to.',
        'The offer and treatment bills that you enter are never shared.',
      ],
    },
    samples: {
      title: 'Anonymous samples',
      items: [
        'Saving an estimate adds one sample for that accident to Similar cases: grade, hospital days, visits, total and month.',
        'A sample carries no identifier. It stays when you delete the accident or your account.',
      ],
    },
    location: {
      title: 'Location',
      items: [
        'It is optional. You can choose a region instead.',
        'If you allow it, your position is rounded to about 100 m and used for the search alone. We never store it.',
        "The map is drawn by your phone's map provider, which sees the area on screen.",
      ],
    },
    deletion: {
      title: 'Deleting',
      items: [
        'You can delete an accident, or your whole account in Settings, at any time.',
        'Details that a partner has already received stay with that partner.',
      ],
    },
  },
};
