export default {
  subject: '{{code}} is your Punchwell code',
  signIn: {
    heading: 'Your sign-in code',
    body: 'Enter this code in Punchwell to sign in.',
  },
  newOrg: {
    heading: 'Confirm your email address',
    body: 'Enter this code in Punchwell to create {{org}}, with you as its manager.',
  },
  expiry: 'It works once, for {{minutes}} minutes. Don’t share it with anyone.',
  notYou: 'If you didn’t ask for a code, you can ignore this email.',
};
