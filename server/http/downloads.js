import {Readable} from 'node:stream';
import {finished, pipeline} from 'node:stream/promises';
import {createSpool} from './spool.js';

// A reader who takes nothing for this long is cut off, which frees their temporary file.
const STALL_MS = 30_000;

const ignore = () => {};

/**
 * Answers with a file that takes long to make. `make(send)` waits its turn among the reports, and
 * calls `send(headers, pieces)` with an async iterable of the file's text. That resolves once the
 * file is made, however slowly it is read, so `make` may hold a snapshot of the database meanwhile.
 */
export const sendDownload = ({queues}, reply, make) =>
  queues.downloads(reply.request.user.id, async () => {
    let spool;
    let isOver = false;
    const over = finished(reply.raw)
      .catch(ignore)
      .then(() => {
        isOver = true;
        spool?.destroy();
      });

    async function send(headers, pieces) {
      if (isOver) return;
      spool = createSpool();
      // A failure reaches the reader through the spool, so that no file is merely cut short.
      const made = pipeline(pieces, spool).catch(ignore);
      reply.raw.setTimeout(STALL_MS);
      reply.headers(headers).send(Readable.from(spool, {objectMode: false}));
      await made;
    }

    await queues
      .reports(reply.request.user.id, () => make(send))
      .catch(error => {
        // Once the answer has begun, it is too late for a refusal.
        if (!spool) throw error;
      });
    await over;
  });
