export default {
  invitation: {
    subject: 'Your Punchwell account is ready',
    heading: 'Welcome, {{name}}',
    what: '{{org}} has given you an account on Punchwell, where you clock in and see your hours and schedule.',
    join: 'Get started',
    next: 'Sign in with {{email}}. There is no password: we email you a code. If the app asks for your employer’s address, it is {{host}}',
  },
  join: {
    title: 'Join your team on Punchwell',
    intro: 'Clock in with one tap, and see your hours and schedule.',
    withApp: 'With the phone app',
    get: 'Install Punchwell.',
    ios: 'Get it for iPhone',
    android: 'Get it for Android',
    comeBack: 'Come back to this page and open it.',
    open: 'Open in the app',
    orType: 'Or type this address in the app:',
    inBrowser: 'In this browser',
    nothingToInstall:
      'There is nothing to install. You can add it to your home screen.',
    useBrowser: 'Continue in the browser',
    haveApp: 'Already have the phone app?',
    signIn:
      'Sign in with the email address that your manager has for you. There is no password: we email you a code.',
  },
  poster: {
    title: 'Clock in with Punchwell',
    text: 'Scan this with your phone’s camera, then sign in with the email address that your manager has for you.',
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
    what: 'A manager at {{org}} has taken {{email}} off your Punchwell account, so it no longer signs in. Your hours are kept. Any face photos have been erased.',
    what_kiosk:
      'A manager at {{org}} has taken {{email}} off your Punchwell account, so it no longer signs in. Your hours are kept, and you can clock in at a kiosk. Any face photos have been erased.',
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
  import: {
    skipped: {
      not_a_person: 'A total, a heading or a note.',
      left: 'They no longer work here.',
      no_name: 'It has no name.',
      bad_name:
        'The name is too long, has no letters, or has characters that can’t be read.',
      bad_email: '“{{value}}” isn’t an email address.',
      bad_payroll_id:
        '“{{value}}” isn’t a payroll ID. Format that column as text.',
      id_repeated: 'Row {{other}} gives this payroll ID to someone else.',
      email_repeated:
        'Row {{other}} gives this email to someone else. Each person needs their own, or none.',
      id_taken: 'This payroll ID belongs to {{name}}.',
      email_taken: 'This email belongs to {{name}}.',
      id_elsewhere:
        'The payroll ID that {{name}} has now is on another row. Check that the columns line up.',
      listed_twice: 'Row {{other}} is already {{name}}.',
      name_shared:
        'Several people have this name. Add a payroll ID or an email to tell them apart.',
      deactivated: 'Their account is deactivated. Reactivate it on their page.',
    },
    notes: {
      email_kept:
        'The list has another email, which isn’t used. Change it on their page.',
      namesake: 'Someone else has the same name.',
    },
  },
  privacy: 'What Punchwell keeps, and who can see it: {{url}}/privacy',
};
