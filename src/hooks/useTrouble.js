import {useSelector} from 'react-redux';
import {selectPlanTeam, troubleWith} from '@redux/planSelectors';
import useNow from './useNow';

/** Gives the function that tells what, if anything, is wrong with a shift. */
export default function useTrouble() {
  const team = useSelector(selectPlanTeam);
  const now = useNow();
  return shift => troubleWith(shift, team, now);
}
