import {useEffect, useEffectEvent} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {useServices} from '@providers/RuntimeProvider';
import {selectKioskPerson} from '@redux/kioskSelectors';
import ActionsStep from './ActionsStep';
import EnrolStep from './EnrolStep';
import FaceStep from './FaceStep';
import MissedStep from './MissedStep';
import NameStep from './NameStep';
import PinStep from './PinStep';
import ResultStep from './ResultStep';
import SetUpStep from './SetUpStep';

const STEPS = {
  actions: ActionsStep,
  face: FaceStep,
  pin: PinStep,
  missed: MissedStep,
  result: ResultStep,
  setUp: SetUpStep,
  enrol: EnrolStep,
  name: NameStep,
};

/** Draws the step that a person's turn is at. Each step may `go` to another, or `leave` for the list. */
export default function Turn({turn: {step, userId, ...fields}, go, leave}) {
  const door = {store: useStore(), services: useServices()};
  const listed = useSelector(
    state => selectKioskPerson(state, userId),
    shallowEqual,
  );
  const person = listed ?? fields.user;

  // A clock-out may be what takes someone from another site off this list, so its result stays.
  const isGone = !person && !['name', 'result'].includes(step);
  const onGone = useEffectEvent(leave);
  useEffect(() => {
    if (isGone) onGone();
  }, [isGone]);

  const Step = STEPS[step];
  return isGone ? null : (
    <Step {...fields} door={door} person={person} go={go} leave={leave} />
  );
}
