export default {
  'GET /mail/stop': {public: true},
  'POST /mail/stop': {public: true},
};
