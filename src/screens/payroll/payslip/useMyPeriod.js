import {confirmationStatus, figuresIn} from '@punchwell/rules/confirmations';
import {isInPeriod} from '@punchwell/rules/payPeriods';
import {useSelector} from 'react-redux';
import useRecordRange from '@hooks/useRecordRange';
import {selectMyAnswer, selectMyPayLines} from '@redux/payrollSelectors';
import {selectMyEntries} from '@redux/punchSelectors';
import {selectUserId} from '@redux/selectors';

/** My record on a period's dates as it stands now, and what I have said about it. */
export default function useMyPeriod(period) {
  const userId = useSelector(selectUserId);
  const range = useRecordRange({...period, userId});
  const lines = useSelector(selectMyPayLines).filter(({date}) =>
    isInPeriod(period, date),
  );
  const hasUnsent = useSelector(selectMyEntries).some(
    ({waiting, workDate}) => waiting && isInPeriod(period, workDate),
  );
  const answer = useSelector(state => selectMyAnswer(state, period.from));
  const figures = figuresIn(period, lines);

  return {
    range,
    lines,
    figures,
    hasUnsent,
    answer:
      answer && range.isHere
        ? {...answer, status: confirmationStatus(answer, figures)}
        : answer,
  };
}
