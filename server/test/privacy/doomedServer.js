// A server in a process of its own, which is killed outright at a chosen moment of an erasure.
import {startPostgresServer} from '../../../dev/server/postgresServer.js';

const {moment, databaseUrl, settings, now} = JSON.parse(process.argv[2]);
const {url, ctx} = await startPostgresServer({
  databaseUrl,
  settings,
  clock: {now: () => now},
});
await ctx.jobs.idle();

function dieAtCall(owner, method, count) {
  const original = owner[method];
  let calls = 0;
  owner[method] = (...input) => {
    if (++calls === count) process.kill(process.pid, 'SIGKILL');
    return original(...input);
  };
}

const MOMENTS = {
  'once the request is recorded': [ctx, 'write', 2],
  'before the erased rows commit': [ctx.cipher, 'encrypt', 1],
  'between two photos': [ctx.files, 'remove', 2],
  'before the erasure list is written': [ctx.files, 'write', 1],
};

dieAtCall(...MOMENTS[moment]);
process.send(url);
