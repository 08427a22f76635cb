import moment from 'moment';
import {createBuilders} from './builders.js';
import {createKioskBuilders} from './kiosks.js';
import {waitForCode, waitForMail} from './mailbox.js';

/** 09:00 on a Wednesday in the builders' zone, far from midnight and from a week's end. */
export const START = '2027-06-09T14:00:00.000Z';

/**
 * What the app's tests and the end-to-end tests have in common: a running
 * server, its mail, its time, and builders for what is on it.
 *
 * @param {object} parts
 * @param {() => {url, ctx}} parts.server asked only once a test has begun
 * @param {object} parts.clock the server's test clock
 * @param {(move: () => void) => Promise<void>} [parts.withPhones] calls `move`, and
 *   brings along any phones that have clocks of their own
 * @param {object} parts.photos see `createBuilders`
 */
export function createWorld({
  server,
  clock,
  withPhones = async move => move(),
  photos,
}) {
  const world = {
    get url() {
      return server().url;
    },
    get ctx() {
      return server().ctx;
    },
    get store() {
      return world.ctx.store;
    },
    get mail() {
      return server().mail;
    },
    mailTo: (email, subject) => waitForMail(world.mail, email, subject),
    codeFor: email => waitForCode(world.mail, email),
    now: clock.now,
    setTime: time => withPhones(() => clock.runFrom(time)),
    advance: duration =>
      withPhones(() =>
        clock.advance(moment.duration(duration).asMilliseconds()),
      ),
  };
  return Object.assign(
    world,
    createBuilders(world, photos),
    createKioskBuilders(world, photos),
  );
}
