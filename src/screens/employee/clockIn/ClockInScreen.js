import {CLOCK_IN} from '@punchwell/rules/punches';
import {useState} from 'react';
import {toast} from '@utils/toast';
import LateStartStep from './LateStartStep';
import RefusalStep from './RefusalStep';
import SelfieStep from './SelfieStep';
import {isLastStep} from './steps';
import useOutcomeToast from './useOutcomeToast';

/** What follows the tap on Clock In. The route's parameters are the step to begin at. */
export default function ClockInScreen({navigation, route}) {
  const showOutcome = useOutcomeToast();
  const [step, setStep] = useState(route.params);

  const close = () => navigation.isFocused() && navigation.goBack();

  // A punch that has left goes on after the person has gone back, and still tells its result.
  function goTo(next) {
    const hasLeft = !navigation.isFocused();
    if (!hasLeft && !isLastStep(next)) return setStep(next);
    if (next.refusal) toast.error(next.refusal);
    showOutcome(CLOCK_IN, next.outcome);
    close();
  }

  const Step =
    (step.refusal && RefusalStep) ||
    (step.outcome && LateStartStep) ||
    SelfieStep;
  return <Step {...step} onStep={goTo} onClose={close} />;
}
