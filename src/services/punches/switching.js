import {SWITCH} from '@punchwell/rules/punches';
import {Refusal} from '@punchwell/rules/refusal';
import {selectCurrentEntry} from '@redux/punchSelectors';
import {checkMySites, isStillFresh} from '../position';

/** A Switch's site check, as `{at, fix, site}`. Rejects unless the phone is at one of the person's sites. */
export async function checkSwitch({store, device, phoneNow}) {
  const at = phoneNow();
  const {fix, site, refusal} = await checkMySites({store, device});
  if (!refusal) return {at, fix, site};
  const {code, details} = refusal;
  throw new Refusal(
    code === 'outside_site' ? 'switch_outside_site' : code,
    details,
  );
}

/** Moves the running shift to the site that `check` found, and to `jobId`. Answers as `taps.tap` does. */
export async function switchTo(parts, check, jobId) {
  const {store, taps, phoneNow} = parts;
  const {fix, site} = isStillFresh(check, phoneNow())
    ? check
    : await checkSwitch(parts);
  const entry = selectCurrentEntry(store.getState());
  if (entry?.siteId === site.id && (!jobId || entry.jobId === jobId)) {
    throw new Refusal('nothing_to_switch');
  }
  return taps.tap(SWITCH, {fix, siteId: site.id, ...(jobId && {jobId})});
}
