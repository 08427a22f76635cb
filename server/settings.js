import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import envSchema from 'env-schema';
import {proxyTest} from './http/https.js';

const FINGERPRINT = '([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}';
const STORE_LINK = '^(https://\\S+)?$';

const text = (description, rest) => ({type: 'string', description, ...rest});

const whole = (minimum, maximum, preset) => ({
  type: 'integer',
  description: `a whole number from ${minimum} to ${maximum}`,
  minimum,
  maximum,
  default: preset,
});

const SETTINGS = {
  DATABASE_URL: text('like postgres://user:password@host:5432/punchwell', {
    pattern: '^postgres(ql)?://',
  }),
  SMTP_URL: text('like smtps://user:password@mail.example.com', {
    pattern: '^smtps?://.',
  }),
  MAIL_FROM: text('an address, like Punchwell <clock@example.com>', {
    pattern: '\\S@\\S',
  }),
  PUBLIC_URL: text('like https://clock.example.com, with no path', {
    pattern: '^https://[\\w.:\\[\\]-]+/?$',
  }),
  DATA_KEY: text('64 hex digits, as made by `openssl rand -hex 32`', {
    pattern: '^[0-9A-Fa-f]{64}$',
  }),
  FILES_DIR: text('the folder that holds face photos', {minLength: 1}),
  WEB_APP_DIR: text('the folder that `npm run build:web` made', {
    minLength: 1,
    default: 'build/web',
  }),
  HOST: text('the address to listen on', {minLength: 1, default: '0.0.0.0'}),
  PORT: whole(0, 65535, 8443),
  TLS_CERT_FILE: text('a PEM certificate chain that can be read'),
  TLS_KEY_FILE: text('the PEM private key of TLS_CERT_FILE'),
  TRUST_PROXY: text('IP addresses or CIDR ranges, separated by commas'),
  FIRST_MANAGER_EMAIL: text('an email address', {
    pattern: '^[^@\\s]+@[^@\\s]+$',
  }),
  ALLOW_NEW_ORGS: {
    type: 'boolean',
    description: 'true or false',
    default: false,
  },
  IOS_APP_URL: text('the https:// address where iPhones get the app', {
    pattern: STORE_LINK,
  }),
  ANDROID_APP_URL: text('the https:// address where Android gets the app', {
    pattern: STORE_LINK,
  }),
  IOS_APP_ID: text('like ABCDE12345.app.punchwell', {
    pattern: '^([A-Z0-9]{10}\\.[\\w.-]+)?$',
  }),
  ANDROID_PACKAGE: text('like app.punchwell', {
    pattern: '^\\w+(\\.\\w+)+$',
    default: 'app.punchwell',
  }),
  ANDROID_CERT_SHA256: text('fingerprints like AA:BB:…, separated by commas', {
    pattern: `^(${FINGERPRINT}( *, *${FINGERPRINT})*)?$`,
  }),
  DATABASE_CONNECTIONS: whole(2, 200, 10),
  FACE_PROCESSES: whole(1, 64, 2),
  REQUESTS_PER_MINUTE: whole(1, 1_000_000, 3000),
  LOG_LEVEL: text('info, warn, error or silent', {
    enum: ['info', 'warn', 'error', 'silent'],
    default: 'info',
  }),
};

const REQUIRED = [
  'DATABASE_URL',
  'SMTP_URL',
  'MAIL_FROM',
  'PUBLIC_URL',
  'DATA_KEY',
  'FILES_DIR',
];

export const DEFAULT_SETTINGS = Object.fromEntries(
  Object.entries(SETTINGS).map(([name, schema]) => [name, schema.default]),
);

/** Names each wrong setting, and never shows a value. */
export class SettingsError extends Error {
  constructor(problems) {
    super(['Check these settings:', ...problems].join('\n  '));
  }
}

const mustBe = name => `${name} must be ${SETTINGS[name].description}.`;

const problemOf = ({instancePath, params}) =>
  params.missingProperty
    ? `${mustBe(params.missingProperty)} It is not set.`
    : mustBe(instancePath.slice(1));

/** The certificate and key, as `https.createServer` takes them. */
export const readTls = settings => ({
  cert: readFileSync(settings.TLS_CERT_FILE),
  key: readFileSync(settings.TLS_KEY_FILE),
});

function problemsIn(name, check) {
  try {
    check();
    return [];
  } catch {
    return [mustBe(name)];
  }
}

function tlsProblems(settings) {
  const ofCertificate = problemsIn('TLS_CERT_FILE', () =>
    createSecureContext({cert: readFileSync(settings.TLS_CERT_FILE)}),
  );
  return ofCertificate.length > 0
    ? ofCertificate
    : problemsIn('TLS_KEY_FILE', () => createSecureContext(readTls(settings)));
}

function transportProblems(settings) {
  const hasTls = settings.TLS_CERT_FILE || settings.TLS_KEY_FILE;
  if (!hasTls && !settings.TRUST_PROXY) {
    return [
      'Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY to the address of a proxy that ends TLS.',
    ];
  }
  return [
    ...(hasTls ? tlsProblems(settings) : []),
    ...problemsIn('TRUST_PROXY', () => proxyTest(settings)),
  ];
}

/** The production server's settings, from the environment and `.env`. */
export function loadSettings(sources = {dotenv: true}) {
  const read = (properties, required = []) =>
    envSchema({...sources, schema: {type: 'object', properties, required}});

  const {TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY} = SETTINGS;
  const problems = transportProblems(
    read({TLS_CERT_FILE, TLS_KEY_FILE, TRUST_PROXY}),
  );
  let settings;
  try {
    settings = read(SETTINGS, REQUIRED);
  } catch (error) {
    if (!error.errors) throw error;
    problems.unshift(...error.errors.map(problemOf));
  }
  if (problems.length > 0) throw new SettingsError(problems);
  return {
    ...settings,
    PUBLIC_URL: new URL(settings.PUBLIC_URL).origin,
    FILES_DIR: resolve(settings.FILES_DIR),
  };
}
