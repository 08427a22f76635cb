export default {
  shift: 'Shift',
  note: 'Note',
  was: 'Was',
  reason: 'Reason',
  footnote:
    'Sent for {{org}}. You can turn these emails off in the app, under Settings → Emails.',
  schedule: {
    week: {
      subject: 'Your schedule for {{dates}}',
      heading: 'Your schedule is ready',
      intro: '{{org}} has published your schedule.',
    },
    change: {
      subject: 'Your schedule changed: {{dates}}',
      heading: 'Your schedule changed',
      intro: '{{org}} has changed your schedule.',
    },
    listed: 'Your shifts',
    added: 'New',
    changed: 'Changed',
    removed: 'No longer yours',
    calendar:
      'Open what is attached to update your calendar. The app always has your latest schedule.',
  },
  answers: {
    subjects: {
      approved: 'Your request was approved',
      rejected: 'Your request was rejected',
      cancelled: 'Your leave was cancelled',
      several: '{{number}} of your requests were answered',
    },
    outcomes: {
      approved: 'Approved',
      rejected: 'Rejected',
      cancelled: 'Cancelled',
    },
    kinds: {
      change: 'Correction',
      missed_shift: 'Missed shift',
      clock_in: 'Missed clock-in',
      sick: 'Sick leave',
      vacation: 'Vacation',
      holiday: 'Holiday',
      unpaid: 'Unpaid leave',
    },
  },
  waiting: {
    subject_one: '{{count}} thing waits for your review',
    subject_other: '{{count}} things wait for your review',
    kinds: {
      corrections: 'Corrections',
      leave: 'Leave requests',
      entries: 'Flagged entries',
      shifts: 'Shifts not worked',
    },
    next: 'Open Punchwell and go to Timesheets → Review. You get this email once a day at most.',
  },
  stop: {
    link: 'Stop these emails',
    ask: 'Stop these emails?',
    done: 'These emails are off',
    expired: 'This link no longer works',
    mailSchedule: 'Emails about a published week, or a change to your shifts.',
    mailAnswers: 'Emails with the answers to your requests.',
    mailWaiting: 'The daily email about what waits for your review.',
    settings:
      'You can turn each kind on or off in the app, under Settings → Emails.',
  },
};
