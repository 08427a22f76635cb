import promises from '@punchwell/rules/promises/en';

export default {
  ...promises,
  code: {
    subject: '{{code}} is your code for your Punchwell data',
    heading: 'Confirm that it’s you',
    body: 'Enter this code on the web page to download or erase your data. It can’t be used to sign in.',
  },
  mail: {
    subject: 'Your Punchwell deletion receipt ({{reference}})',
    asked: {
      app: 'You asked for this in the app, for your account at {{org}}.',
      web: 'You asked for this on the web page, for your account at {{org}}.',
      manager: 'A manager at {{org}} deleted your deactivated account for you.',
    },
    ownHours:
      'All your hours are attached. Keep the file: it can’t be sent again.',
    worked: 'Worked',
    sickDays: 'Approved sick days',
    file: 'hours.csv',
  },
  statement: {
    subject: 'Final hours for {{name}}',
    what: 'The account of {{name}} has been deleted. Their hours stay in Timesheets and exports under “Former employee {{number}}”.',
    hours:
      'So that you can pay their final wage, their hours from {{from}} to {{to}} are attached. Some may have been paid already.',
    noHours: 'They have no hours from {{from}} to {{to}}.',
    unsettled_one:
      '1 of their entries or requests is waiting for review in Timesheets, and may change what they are owed.',
    unsettled_other:
      '{{count}} of their entries or requests are waiting for review in Timesheets, and may change what they are owed.',
    handOver:
      'They have no email address, so please give them {{file}}, which holds all of their hours.',
    handOverFile: 'all-hours.csv',
    once: 'Punchwell no longer holds their name, so this can’t be sent again. Keep it only as long as payroll needs it. Reference {{reference}}.',
  },
  web: {
    language: 'English',
    title: 'Download or erase your data',
    intro:
      'You don’t need the app, and it works if your account was deactivated. We email you a code to confirm that it’s you.',
    email: 'Email of your Punchwell account',
    sendCode: 'Get a code',
    noEmail: 'I have no email address',
    kioskText:
      'With your PIN, a kiosk at work gives you a code for this page, even if you have left. It works for 7 days.',
    dataCode: 'Code from the kiosk',
    codeTitle: 'Check your email',
    codeText:
      'If {{email}} has an account here, we have sent it a 6-digit code.',
    code: 'Code',
    longCode: 'Long code',
    continue: 'Continue',
    resend: 'Send a new code',
    noCode:
      'Nothing came? Check the spelling and your spam folder. If you no longer have that mailbox, ask your employer to change the address or erase the account.',
    employersTitle: 'Choose an employer',
    employersText:
      'Each keeps its own account for you, and knows nothing of the others. You download or erase one at a time.',
    others: 'Your other employers',
    accountAt: 'This is for your account at {{org}}.',
    yourData: 'Your data',
    whose:
      '{{name}}, at {{org}}. Your code opens this page for {{minutes}} minutes.',
    cancel: 'Cancel',
    back: 'Back to your data',
    finish: 'Sign out',
    faulty: {
      email: 'Enter your email address, like name@example.com.',
      code: 'Enter the code from the email.',
      dataCode: 'Enter the code from the kiosk.',
      scope: 'Choose what to erase.',
    },
    refused: 'That couldn’t be done',
  },
  notice: {
    title: 'Privacy notice',
    intro:
      'Punchwell is a time clock. Your employer uses it to record your hours and confirm who clocked in and where. Your employer is responsible for this data, so bring any question to a manager. It is never sold or used for advertising.',
    schedule: 'What is kept, and for how long',
    kinds: {
      profile:
        'Your name, email, role, work sites and settings, so that you can sign in and be paid.',
      reference:
        'The photo that you enrol with and measurements of your face, which are biometric data, with the time of your consent. If your consent says so, the measurements learn from up to four selfies.',
      selfies:
        'The photo taken at each try to clock in, with a thumbnail to notice a reused photo. The pictures of your head turning aren’t kept.',
      scores:
        'How closely each clock-in’s selfie matched your reference photo.',
      location:
        'Where you were at each clock-in and clock-out, and how far that was from the work site.',
      hours:
        'Clock-ins, breaks and clock-outs with every edit to them, correction requests, leave and scheduled shifts.',
      notes:
        'What you, a manager or a supervisor write on your requests, leave and shifts.',
      signIn:
        'Which phones are signed in, and your passkeys. An emailed code lasts 10 minutes, and a sign-in ends after 90 days without use.',
    },
    face: {
      title: 'Your face',
      points: [
        'Nothing is stored until you agree. If you don’t, ask your manager to turn your face check off.',
        'Photos and measurements are stored encrypted and compared on this server. Managers and your supervisors see scores and results, and bookkeepers only results. None of them sees a photo.',
        'A selfie is also compared with co-workers enrolled at your sites, to flag look-alikes.',
        'If a manager changes your email, your face data is erased, so that whoever holds the new address can’t see it.',
        'The check can be wrong. You can always ask a manager to add your time.',
      ],
    },
    location: {
      title: 'Your location',
      points: [
        'It is read when you clock in or out, and never in the background.',
        'While you are clocked in with the app open, managers and your sites’ supervisors also see your live position. Bookkeepers and other co-workers never do.',
        'Only the latest live position is held. It goes when you clock out or leave the app, and within minutes if your phone falls silent.',
      ],
    },
    others: {
      title: 'Other companies',
      points: [
        'The app has no advertising, analytics or tracking. It sends your data only to this server, encrypted in transit.',
        'When a manager or supervisor opens a map, the map’s provider sees their IP address, details of their device and the area viewed. That is Apple on an iPhone, and Google on Android if the app was built with Google Maps. Names and markers are drawn on the phone.',
        'The page for downloading or erasing your data sets one cookie, only to keep your place. It also works without it.',
        'Codes, receipts, statements of hours, your schedule and the answers to your requests travel through the mail service that this server is set up with.',
      ],
    },
    rights: {
      title: 'Getting a copy, and erasing',
      text: 'Neither needs anyone’s approval. In the app, open Settings, then Privacy and data. Without the app,',
      link: 'use this page',
    },
    limits: {
      title: 'What erasing can’t reach',
      points: [
        'Timesheets that were already exported, and emails that were already sent.',
        'A manager’s, supervisor’s or bookkeeper’s phone, until it next connects.',
        'Backups, until whoever runs this server discards them. If one is restored, your data is erased again before the server answers anyone.',
        'The record that a request was made: its reference, scope, time and counts. The server’s logs hold no names, addresses or positions.',
      ],
    },
  },
};
