import {Refusal} from '@punchwell/rules/refusal';
import {selectKiosk, selectKioskUnsent} from '@redux/kioskSelectors';
import {selectLanguage} from '@redux/selectors';
import {kioskChanged} from '@redux/slices/kiosk';
import {FAILED, punchesChanged} from '@redux/slices/punches';
import {recordsReceived} from '@redux/slices/records';
import {createLanguage} from '../language';
import {createPrivacy} from '../privacy';
import {enrol} from '../punches/enrolment';
import {createRuntime} from '../runtime';
import {createSession} from '../session';
import {createSync} from '../sync';
import {createTime} from '../time';
import {visitDevice} from './visitDevice';

const NO_SOCKET = {
  open() {},
  close() {},
  isOpen: () => true,
  on: () => () => {},
};

const createVisitSync = parts =>
  createSync({...parts, api: {...parts.api, socket: NO_SOCKET}});

/** Someone who no longer works here may read only their own account. */
function createAccountSync({store, api}, user) {
  const show = me => store.dispatch(recordsReceived({users: [me]}));
  return {
    start: () => void show(user),
    now: () => api.request({path: '/me'}).then(show, () => {}),
  };
}

/** What the employee's screens ask of the punch service. The punches themselves stay with the door. */
function createVisitPunches({store, api, device}, door, userId) {
  const {punches, time} = door.services;

  // Shown as failed ones are: named before a deletion, and in no total until the server has judged them.
  function showUnsent() {
    const items = selectKioskUnsent(door.store.getState())
      .filter(item => item.userId === userId)
      .map(item => ({...item, status: FAILED}));
    store.dispatch(punchesChanged({items}));
    return {left: items.length};
  }
  const sendNow = () => punches.sendNow(userId).then(showUnsent);
  const erase = scope => () => punches.erase({userId, scope, at: time.now()});

  return {
    start: () => void showUnsent(),
    enrol: photo => enrol({store, device, request: api.request}, photo),
    sendNow,
    sendEverything: sendNow,
    eraseSelfies: erase('face'),
    erasePositions: erase('location'),
    forget: erase('account'),
    watchRequest() {},
    dismissNotice() {},
  };
}

/**
 * One person's few minutes with their own records, after their PIN. A visit runs the employee's
 * services on a store of its own, in memory, and all of it goes when the visit ends.
 */
export function createVisits(door, apiUrl) {
  const {store, api, device, services} = door;
  let visit = null;
  let ended = null;

  function startRuntime({token, user, allows}) {
    const onSaved = () => runtime.services.sync.now();
    const runtime = createRuntime({
      device: visitDevice(device, {token, user, onSaved}),
      apiUrl,
      makers: {
        session: createSession,
        time: createTime,
        cache: () => ({flush: async () => {}, restored: async () => {}}),
        punches: parts => createVisitPunches(parts, door, user.id),
        sync: parts =>
          allows === 'privacy'
            ? createAccountSync(parts, user)
            : createVisitSync(parts),
        language: createLanguage,
        privacy: createPrivacy,
      },
    });
    const about = selectKiosk(store.getState());
    runtime.store.dispatch(kioskChanged({isVisit: true, about}));
    return runtime;
  }

  /** Runs a step of the present visit. If that ends meanwhile, the answer goes nowhere. */
  async function step(work) {
    const present = visit;
    const answer = await work(present);
    if (present !== visit) throw new Refusal('visit_ended');
    return answer;
  }

  /** Resolves once the list shows what the visit changed. */
  async function end() {
    const ending = visit;
    visit = null;
    if (!ending?.token) return;
    const call = {method: 'DELETE', path: '/kiosk/visit'};
    ended = Promise.allSettled([ending.runtime?.close(), api.request(call)]);
    await ended;
    await services.sync.now();
  }

  return {
    /** Takes `{userId, pin}` or `{name, pin}`, and answers `{user, allows}`. */
    async open(body) {
      visit = {};
      const call = {method: 'POST', path: '/kiosk/visits', body};
      const {token, user, allows} = await step(async () => {
        // Arriving late, the last visit's end would end this one.
        await ended;
        return api.request(call);
      });
      Object.assign(visit, {token, user, allows});
      return {user, allows};
    },

    /** Replaces a one-time PIN, and saves the language that the door is speaking. */
    choosePin: pin =>
      step(async present => {
        const save = (method, path, body) =>
          api.requestWith(present.token, {method, path, body});
        await save('PATCH', '/me', {locale: selectLanguage(store.getState())});
        present.user = await save('PUT', '/me/pin', {pin});
        return present.user;
      }),

    /** Answers with the runtime for the person's own screens. */
    enter: () =>
      step(async present => {
        present.runtime = startRuntime(present);
        await present.runtime.ready;
        return present.runtime;
      }),

    end,
    stop: () => void end(),
  };
}
