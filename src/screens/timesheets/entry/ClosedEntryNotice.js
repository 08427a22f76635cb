import {mealChoiceOf} from '@punchwell/rules/meals';
import {useSelector} from 'react-redux';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import {selectCanReview} from '@redux/accessSelectors';

/** Warns of a closed date where one tap changes pay: counting a held entry, or paying or taking back a premium. */
export default function ClosedEntryNotice({entry}) {
  const canReview = useSelector(state => selectCanReview(state, entry.userId));
  const changesPay =
    entry.standing === 'held' ||
    entry.openFlags.includes('meal_missed') ||
    mealChoiceOf(entry) === 'pay';
  return canReview && changesPay ? (
    <ClosedDateNotice dates={[entry.workDate]} />
  ) : null;
}
