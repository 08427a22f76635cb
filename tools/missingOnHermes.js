const missing = (object, properties, instead) =>
  properties.map(property => ({
    ...(object && {object}),
    property,
    message: `Node has this, but the phone's engine doesn't. ${instead}`,
  }));

/**
 * Options for ESLint's `no-restricted-properties` in code that runs on the phone.
 * Tests run on Node and the preview in a browser, so neither would notice these.
 */
module.exports = [
  ...missing(null, ['toSorted'], 'Use [...list].sort().'),
  ...missing(null, ['isWellFormed', 'toWellFormed'], 'Leave it to the server.'),
  ...missing(null, ['throwIfAborted'], 'Read signal.aborted.'),
  ...missing(null, ['formatRange', 'formatRangeToParts'], 'Format each end.'),
  ...missing('Array', ['fromAsync'], 'Use Promise.all().'),
  ...missing(
    'AbortSignal',
    ['abort', 'any', 'timeout'],
    'Use an AbortController and setTimeout().',
  ),
  ...missing('signal', ['reason'], 'Keep your own flag.'),
  ...missing('URL', ['canParse', 'parse'], 'Use a regular expression.'),
  ...missing(
    'Intl',
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    'Use moment-timezone or a translation.',
  ),
];
