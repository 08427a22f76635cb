import {MAIL_TOPICS} from './mail.js';

/**
 * Each kind of record, by the name of its table. Lookups, lists, sync, live events, the phone's
 * copy, a person's data copy and erasure all read this, and name no kind themselves.
 *
 * - `synced`: phones hold it, and it changes only through the server's writer.
 * - `owner`: the column with the person whom it is about. With none, the organisation shares it.
 * - `seenWith`: the action (see access.js) that shows it. With none, only its owner sees it.
 * - `draftsWith`: the action that shows a row while its `draft` is true. Owning it isn't enough.
 * - `order`: the columns that it is listed by.
 * - `date` or `instant`: the column that puts it on a day.
 * - `path`: the route that lists a range of days.
 * - `unsettled`: values, any one of which means that it still needs someone, however old it is.
 * - `needs`: records that go to a phone with it while it is unsettled, as kind and id column.
 * - `names`: the people in it whose names it carries, as name field and id column.
 * - `personal`: its columns in each of the `PERSONAL_DATA`. Columns in brackets are one fact.
 * - `ownOnly`: columns that nobody but its owner is sent.
 * - `notes`: free text that goes with its owner's account, and the value that is left.
 * - `reasons`: free text that outlives the account, with the person's name taken out.
 * - `secrets`: columns that even its owner's data copy leaves out.
 */
export const RECORDS = {
  orgs: {synced: true},
  users: {
    synced: true,
    owner: 'id',
    seenWith: 'seePeople',
    order: ['name'],
    personal: {payroll: ['payrollId']},
    ownOnly: ['reminderLeadMin', 'locale', 'faceLearns', ...MAIL_TOPICS],
  },
  sites: {synced: true, order: ['name']},
  jobs: {synced: true, order: ['name']},
  shifts: {
    synced: true,
    owner: 'userId',
    seenWith: 'seeSchedule',
    draftsWith: 'editSchedule',
    order: ['start'],
    instant: 'start',
    path: '/shifts',
    unsettled: {attendance: 'missed'},
    notes: {note: ''},
  },
  entries: {
    synced: true,
    owner: 'userId',
    seenWith: 'seeHours',
    order: ['workDate', 'clockIn'],
    date: 'workDate',
    path: '/entries',
    unsettled: {inReview: true, standing: 'held', clockOut: null},
    personal: {
      location: [
        ['inLat', 'inLng', 'inDistanceM'],
        ['outLat', 'outLng', 'outDistanceM'],
      ],
      face: ['faceScore'],
    },
  },
  corrections: {
    synced: true,
    owner: 'userId',
    seenWith: 'seeHours',
    order: ['workDate', 'createdAt'],
    date: 'workDate',
    path: '/corrections',
    unsettled: {status: 'pending'},
    needs: {entries: 'entryId'},
    names: {decidedByName: 'decidedBy'},
    personal: {location: ['tries']},
    notes: {note: '', reason: null},
  },
  leave: {
    synced: true,
    owner: 'userId',
    seenWith: 'seeHours',
    order: ['date', 'createdAt'],
    date: 'date',
    path: '/leave',
    unsettled: {status: 'pending'},
    names: {decidedByName: 'decidedBy'},
    personal: {health: ['note', 'reason']},
    notes: {note: '', reason: null},
  },
  payslips: {synced: true, owner: 'userId', order: ['from']},
  confirmations: {
    synced: true,
    owner: 'userId',
    order: ['revision'],
    notes: {note: ''},
  },

  auditLog: {
    owner: 'userId',
    seenWith: 'seeHours',
    order: ['at', 'version'],
    names: {actorName: 'actorId'},
    reasons: ['reason'],
  },
  punches: {owner: 'userId', seenWith: 'seeHours', order: ['revision']},
  closings: {
    owner: 'closedBy',
    order: ['revision'],
    names: {closedByName: 'closedBy', reopenedByName: 'reopenedBy'},
    reasons: ['reason'],
  },
  payLines: {owner: 'userId', order: ['date']},
  unpaidChanges: {owner: 'userId', order: ['revision']},
  restatements: {owner: 'userId', reasons: ['reason']},
  livePositions: {
    owner: 'userId',
    seenWith: 'seePositions',
    personal: {location: [['lat', 'lng', 'accuracyM']]},
  },
  notices: {owner: 'userId', order: ['revision']},
  sessions: {owner: 'userId', secrets: ['tokenHash']},
  passkeys: {owner: 'userId', secrets: ['publicKey', 'counter']},
  pins: {owner: 'userId', secrets: ['hash']},
  deviceTokens: {owner: 'userId'},
  accessChanges: {owner: 'userId', order: ['at', 'revision']},
};

/** The sorts of personal data, each with the action that shows it. */
export const PERSONAL_DATA = {
  location: 'seePositions',
  face: 'seeFaceScores',
  health: 'seeLeaveNotes',
  payroll: 'seePayrollIds',
};

/** The kinds that declare `property`. */
export const kindsWith = property =>
  Object.keys(RECORDS).filter(kind => RECORDS[kind][property]);

export const SYNCED_KINDS = kindsWith('synced');

/** The kinds that fall on a day, so that a phone holds only some of them. */
export const DATED_KINDS = kindsWith('path');

/** The id of the person whom a row is about, or null if the organisation shares it. */
export const ownerOf = (kind, row) => row[RECORDS[kind].owner] ?? null;

export const isDraft = (kind, row) =>
  Boolean(RECORDS[kind].draftsWith && row.draft);

export const isUnsettled = (kind, row) =>
  Object.entries(RECORDS[kind].unsettled ?? {}).some(
    ([column, value]) => row[column] === value,
  );

/** `{kind, id}` of each record that the unsettled rows among `rowsByKind` need. */
export const neededRecords = rowsByKind =>
  kindsWith('needs').flatMap(needing =>
    (rowsByKind[needing] ?? [])
      .filter(row => isUnsettled(needing, row))
      .flatMap(row =>
        Object.entries(RECORDS[needing].needs)
          .map(([kind, column]) => ({kind, id: row[column]}))
          .filter(({id}) => id),
      ),
  );
