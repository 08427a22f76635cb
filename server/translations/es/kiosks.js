export default {
  pinIssued: {
    subject: 'Un nuevo PIN de quiosco en {{org}}',
    body: '{{manager}} te creó un PIN de un solo uso para los quioscos de {{org}} y te lo dará. Si tenías otro PIN, ya no sirve. Si no lo esperabas, elige un PIN nuevo en los Ajustes de la app.',
  },
};
