export const settings = {
  signedInAs: 'Signed in',
  profile: 'Name and callback number',
  profileEmpty: 'Asked with your first request',
  profileNote:
    'These go to a hospital or another partner only when you agree to it in a request. They do not change how you sign in.',
  name: 'Name',
  contactPhone: 'Callback number',
  language: 'Language',
  credits: 'Data credits',
  version: 'Jemok {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutText:
    'Your records are erased from this phone. Synced ones come back when you sign in again.',
  signOutAnyway: 'Discard and sign out',
  unsyncedTitle: 'Some work is only on this phone',
  unsyncedText:
    'Drafts and unsent forms will be lost. To keep them, finish them and connect to the internet first.',
  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteText: 'This removes from our server and this phone:',
  deletedItems: [
    'Your sign-in, name and callback number',
    'All accidents, injuries and estimates',
    'Insurer links, which stop working',
    'All requests. Call about any confirmed appointment.',
  ],
  deleteNote: 'Anonymous samples stay in Similar cases. They carry no identifier.',
  deleteAcknowledge: 'I understand this cannot be undone',
  deleteConfirm: 'Delete my account',
  accountDeleted: 'Your account has been deleted',
  creditTopics: {
    rates: {
      title: 'Rates, grades and deadlines',
      items: [
        "Rates follow the bodily-injury payment standard of Korean motor policies (DB Insurance's 2024 edition) and the daily-labourer wage.",
        'Injury grades and deadlines follow 자동차손해배상 보장법 and its 시행령. The selection of diagnoses and their English were written by an AI model.',
      ],
    },
    regions: {
      title: 'Regions',
      items: [
        'Derived from administrative boundaries by Statistics Korea SGIS (sgis.kostat.go.kr, KOGL Type 1), as modified by vuski/admdongkor (CC BY 4.0). We merged city wards and computed one point for each area.',
        'English names are from SGIS 2018 via southkorea/southkorea-maps (KOGL Type 1). Province names and 25 district names were romanised by an AI model.',
      ],
    },
    hospitals: {
      title: 'Hospitals',
      items: [
        'Listings may draw on the public hospital list of the Health Insurance Review & Assessment Service (HIRA).',
      ],
    },
    design: {
      title: 'Type and icons',
      items: [
        'Pretendard by Kil Hyung-jin (SIL Open Font License 1.1)',
        'Lucide icons (ISC License)',
      ],
    },
  },
};
