import {
  BREAK_END,
  BREAK_START,
  CLOCK_IN,
  CLOCK_OUT,
} from '@punchwell/rules/punches';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useJustChanged from '@hooks/useJustChanged';
import {useServices} from '@providers/RuntimeProvider';
import {selectSendingPunch} from '@redux/punchSelectors';
import {toast} from '@utils/toast';
import {firstStep, isLastStep} from '../clockIn/steps';
import useOutcomeToast from '../clockIn/useOutcomeToast';

/** For this long after the buttons change meaning, a second tap would be a slip. */
const SETTLE_MS = 900;

const LEADS_TO = {
  [CLOCK_IN]: 'open',
  [BREAK_START]: 'onBreak',
  [BREAK_END]: 'open',
  [CLOCK_OUT]: 'closed',
};

/** Makes a punch of any kind from the shift's `state`. `underWay` is the kind being made, if any. */
export default function usePunch(state) {
  const navigation = useNavigation();
  const {punches} = useServices();
  const showOutcome = useOutcomeToast();
  const sending = useSelector(selectSendingPunch);
  const settling = useJustChanged(state, SETTLE_MS);
  const [tapped, setTapped] = useState(null);

  async function clockIn() {
    const step = await firstStep(punches);
    if (isLastStep(step)) return step.outcome;
    navigation.navigate(ROUTES.CLOCK_IN, step);
  }

  const tasks = {
    [CLOCK_IN]: clockIn,
    [BREAK_START]: punches.startBreak,
    [BREAK_END]: punches.endBreak,
    [CLOCK_OUT]: punches.clockOut,
  };
  const {run, busy} = useAction(async kind => {
    setTapped(kind);
    showOutcome(kind, await tasks[kind]().catch(toast.error));
  });

  return {
    punch: run,
    underWay: sending?.kind ?? (busy ? tapped : null),
    locating: busy && tapped === CLOCK_IN && state === 'closed' && !sending,
    settling,
    succeeded: settling && LEADS_TO[tapped] === state,
  };
}
