export const home = {
  title: 'Your accidents',
  addAccident: 'Add accident',
  emptyTitle: 'No accidents yet',
  emptyText: 'Add your accident and injuries to see what your settlement could be.',
  addInjury: 'Add your injury to see it',
  draft: 'Draft · not synced yet',
  draftRefused: 'Draft · needs your attention',
  deletedElsewhere_one:
    'The accident of {{dates}} was deleted on another phone, so it is gone here too.',
  deletedElsewhere_other:
    'The accidents of {{dates}} were deleted on another phone, so they are gone here too.',
  getHelp: 'Get help',
  shortcuts: {
    Hospitals: 'Hospitals',
    RepairRental: 'Repair & rental',
    Adjuster: 'Adjuster',
    Requests: 'My requests',
  },
};
