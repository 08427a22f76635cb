import {fixIn} from '../../http/position.js';

/** The punch in a request's body. A live one takes the time at which the request arrived. */
export function readPunch(body, arrivedAt) {
  const {clientId, siteId, jobId, queued, at, sentAt, clockChanged} = body;
  const timing = queued
    ? {queued, at: at ?? arrivedAt, sentAt: sentAt ?? arrivedAt, clockChanged}
    : {queued: false, at: arrivedAt, sentAt: arrivedAt};
  return {clientId, siteId, jobId, fix: fixIn(body), ...timing};
}
