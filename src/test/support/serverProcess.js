import {fork} from 'node:child_process';
import {once} from 'node:events';

/** Starts the real server on PostgreSQL, from a folder of server/test. `ask(order, ...input)` commands it. */
export function startServerProcess(folder) {
  const child = fork(
    require.resolve(`../../../server/test/${folder}/serverProcess.js`),
  );
  const exited = once(child, 'exit');
  const unanswered = new Map();
  let asked = 0;

  child.on('message', ({id, answer}) => {
    unanswered.get(id).resolve(answer);
    unanswered.delete(id);
  });
  exited.then(() =>
    unanswered.forEach(({reject}) => reject(new Error('The server stopped'))),
  );

  return {
    ask: (order, ...input) =>
      new Promise((resolve, reject) => {
        unanswered.set(++asked, {resolve, reject});
        child.send({id: asked, order, input});
      }),
    async close() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
