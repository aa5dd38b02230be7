export const adjuster = {
  title: 'Adjuster consultation',
  freeTitle: 'The consultation is free',
  freeText:
    'Talk to an independent loss adjuster. Hiring one afterwards is not free, and is up to you.',
  choose: 'Who should call you?',
  any: 'Any adjuster',
  anyText: 'We find one for you',
  showMore: 'Show more adjusters',
  needsRegion: 'To pick an adjuster yourself, choose a region.',
  noneListed: 'No adjuster is listed in this area yet. You can still ask for any adjuster.',
  loadFailed: 'We could not load the adjusters',
  consultation: 'About the call',
  contactTime: 'Preferred contact time',
  notePlaceholder: 'For example: the offer seems low and I am still in treatment.',
};
