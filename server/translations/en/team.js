export default {
  invitation: {
    subject: 'Your Punchwell account is ready',
    heading: 'Welcome, {{name}}',
    what: '{{org}} has given you an account on Punchwell, where you clock in and see your hours and schedule.',
    next: 'Open the Punchwell app and sign in with {{email}}. There is no password: we email you a code. If you don’t have the app yet, ask your manager for it.',
  },
  addressChanged: {
    subject: 'Your Punchwell address was changed',
    heading: 'Your sign-in address was changed',
    what: 'A manager at {{org}} has moved your Punchwell account to another email address. {{email}} no longer signs in to it. Any face photos have been erased, so that nobody else can see them.',
    next: 'If you didn’t expect this, talk to your manager.',
  },
  addressRemoved: {
    subject: 'Your Punchwell address was removed',
    heading: 'Your sign-in address was removed',
    what: 'A manager at {{org}} has taken {{email}} off your Punchwell account, so it no longer signs in. Your hours are kept, and you can clock in at a kiosk. Any face photos have been erased.',
    next: 'If you didn’t expect this, talk to your manager.',
  },
  ownAddressChanged: {
    subject: 'Your Punchwell address was changed',
    heading: 'You changed your sign-in address',
    what: '{{email}} no longer signs in to your Punchwell account at {{org}}.',
    next: 'If this wasn’t you, tell another manager, or whoever runs {{url}}.',
  },
  addressRecovered: {
    subject: 'Your Punchwell address was changed',
    heading: 'Your sign-in address was changed',
    what: 'Whoever runs {{url}} has moved your account at {{org}} to another email address. {{email}} no longer signs in to it. Any face photos have been erased, so that nobody else can see them.',
    next: 'If you didn’t ask for this, tell them.',
  },
  privacy: 'What Punchwell keeps, and who can see it: {{url}}/privacy',
};
