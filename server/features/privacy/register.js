import {DELETION_RECEIPT, inShape} from '../../http/shapes.js';

const listRequests = (db, where, limit) =>
  db.list('deletionRequests', where, {orderBy: ['-requestedAt', 'id'], limit});

export const latestRequest = async (db, where) =>
  (await listRequests(db, where, 1))[0];

/** A person's receipts, newest first. */
export const listOwnRequests = async (db, userId) =>
  (await listRequests(db, {userId})).map(request =>
    inShape(DELETION_RECEIPT, request),
  );

/** An organisation's requests, newest first. */
export const listRegister = (db, orgId) => listRequests(db, {orgId});
