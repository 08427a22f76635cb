export default {
  notBuilt: {
    title: 'Punchwell isn’t ready for browsers here',
    text: 'The phone app works as usual. To use a browser, tell whoever runs this server.',
    operator:
      'If that is you: run this in a full install, and put the folder that it makes where WEB_APP_DIR says. No restart is needed.',
  },
  subject: '{{code}} is your Punchwell code',
  signIn: {
    heading: 'Your sign-in code',
    body: 'Enter this code in Punchwell to sign in.',
  },
  newOrg: {
    heading: 'Confirm your email address',
    body: 'Enter this code in Punchwell to create {{org}}, with you as its manager.',
  },
  newEmail: {
    heading: 'Confirm your new address',
    body: 'Enter this code in Punchwell to sign in to {{org}} with this address from now on.',
  },
  longCode: 'If you are asked for the long code, it is {{longCode}}.',
  expiry: 'It works once, for {{minutes}} minutes. Don’t share it with anyone.',
  notYou: 'If you didn’t ask for a code, you can ignore this email.',
};
