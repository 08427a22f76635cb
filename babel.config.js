const path = require('node:path');
const alias = require('./aliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {alias}], 'react-native-worklets/plugin'],
  overrides: [
    {
      // .env also holds the server's secrets, so only the entry reads it, and only these names.
      test: file => file === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {allowlist: ['API_URL', 'GOOGLE_MAPS_API_KEY']},
        ],
      ],
    },
  ],
};
