import {mustTurn} from '@punchwell/rules/faceCheck';
import {selectMe, selectOrg} from './selectors';

/** Whether only an earlier consent keeps my reference from learning. */
export function selectCouldLearn(state) {
  const [me, org] = [selectMe(state), selectOrg(state)];
  const isChecked = Boolean(org && me?.faceCheck && me.enrolledAt);
  return isChecked && !me.faceLearns && mustTurn(org, me);
}
