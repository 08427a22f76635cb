import {pick} from '../../access/present.js';

const NEWEST_FIRST = {orderBy: ['-requestedAt', 'id']};

const REGISTER_FIELDS = [
  'id',
  'userId',
  'scope',
  'source',
  'requestedBy',
  'status',
  'requestedAt',
  'completedAt',
];

const RECEIPT_FIELDS = [
  ...REGISTER_FIELDS,
  'withOrg',
  'formerNumber',
  'counts',
];

/** A request as the person whom it is about may see it. */
export const receiptOf = request => pick(request, RECEIPT_FIELDS);

/** A request as managers may see it: that it was made, and nothing of what it erased. */
export const registerLineOf = request => pick(request, REGISTER_FIELDS);

export const listOwnRequests = async (db, userId) =>
  (await db.list('deletionRequests', {userId}, NEWEST_FIRST)).map(receiptOf);

export const listRegister = async (db, orgId) =>
  (await db.list('deletionRequests', {orgId}, NEWEST_FIRST)).map(
    registerLineOf,
  );
