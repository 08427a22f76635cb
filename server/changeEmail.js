// The operator's command for someone who has lost their mailbox and has no other manager to ask.
import {Refusal} from '@punchwell/rules/refusal';
import {describeEmployers} from './accounts/employers.js';
import {createFiles} from './adapters/files.js';
import {createMailer} from './adapters/mail.js';
import {buildServer} from './app.js';
import {moveAccount} from './features/team/addresses.js';
import {KINDS} from './http/kinds.js';
import {createLog} from './log.js';
import {loadSettings} from './settings.js';
import {createPostgresStore} from './store/postgresStore.js';
import {refusalText} from './translations/index.js';

const USAGE =
  'Usage: node server/changeEmail.js OLD_ADDRESS NEW_ADDRESS [ACCOUNT_ID]';

async function findAccount(store, email, id) {
  const users = await store.list('users', {email});
  const accounts = (await describeEmployers(store, users)).filter(
    ({userId}) => !id || userId === id,
  );
  if (accounts.length === 1) return accounts[0];
  if (accounts.length === 0) throw new Error(`No such account has ${email}.`);
  const lines = accounts.map(
    ({userId, userName, name}) => `\n  ${userId}  ${userName} at ${name}`,
  );
  throw new Error(
    `Several accounts have ${email}. Add the id of one:${lines.join('')}`,
  );
}

async function changeEmail(ctx, from, to, id) {
  const {orgId, userId, name, userName} = await findAccount(
    ctx.store,
    from,
    id,
  );
  await ctx.write(orgId, async w => {
    const person = await w.tx.get('users', {id: userId, email: from});
    if (!person) throw new Refusal('not_found');
    await moveAccount(ctx, w, person, to, 'addressRecovered');
  });
  await ctx.jobs.idle();
  return `${userName} at ${name} now signs in with ${to}.\n`;
}

async function run([typedFrom = '', typedTo = '', id]) {
  const [from, to] = [typedFrom, typedTo].map(typed => KINDS.email(typed));
  if (!from || !to) throw new Error(USAGE);

  const settings = loadSettings();
  const log = createLog('warn');
  const store = createPostgresStore({
    url: settings.DATABASE_URL,
    connections: 2,
    log,
  });
  const mailer = createMailer(settings);
  // Never started, so it listens on nothing and runs no jobs of its own.
  const {ctx} = buildServer({
    settings,
    store,
    mailer,
    files: createFiles(settings.FILES_DIR),
    clock: {now: () => new Date().toISOString()},
    log,
  });
  try {
    return await changeEmail(ctx, from, to, id);
  } finally {
    await Promise.all([mailer.close(), store.close()]);
  }
}

try {
  process.stdout.write(await run(process.argv.slice(2)));
} catch (error) {
  console.error(
    error instanceof Refusal
      ? refusalText(error, 'en')
      : error.message || error.code,
  );
  process.exitCode = 1;
}
