export const signIn = {
  headline: 'Know your fair share',
  headlineAccent: 'before you settle.',
  promises: {
    records: {
      title: 'Only you see your records',
      text: 'Insurers get nothing unless you send it.',
    },
    consent: { title: 'You approve every detail', text: 'Nothing is shared until you agree.' },
    location: { title: 'Location is optional', text: 'Everything works without it.' },
  },
  contactLabel: 'Phone number or e-mail',
  healthConsent: 'I agree to storing my health data',
  healthConsentDetail:
    'Needed for a new account. An anonymous sample of your estimate is also kept for comparisons.',
  sendCode: 'Send me a code',
  privacyLink: 'How we handle your data',
  expired: 'You were signed out. Sign in with the same account to carry on where you left off.',
  codeTitle: 'Enter your code',
  codeSent: 'We sent a 6-digit code here. It works for {{minutes}} minutes.',
  codeLabel: '6-digit code',
  signIn: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  codeResent: 'We sent a new code',
  changeContact: 'Use another number or e-mail',
};
