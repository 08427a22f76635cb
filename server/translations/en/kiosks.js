export default {
  pinIssued: {
    subject: 'A new kiosk PIN at {{org}}',
    body: '{{manager}} has made you a one-time PIN for the kiosks at {{org}}, and will give it to you. Any PIN that you had no longer works. If you didn’t expect this, choose a new PIN in the app’s Settings.',
  },
};
