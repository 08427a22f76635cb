import {policyOn} from '@punchwell/rules/payRules';
import {useSelector} from 'react-redux';
import {selectOrg, selectUsers} from '@redux/selectors';

/** The pay rules that a person is under on a work date. */
export default function usePolicy(userId, date) {
  const person = useSelector(state => selectUsers(state)[userId]);
  return policyOn(useSelector(selectOrg), person, date);
}
