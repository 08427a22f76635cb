import {needsClockOut} from '@punchwell/rules/corrections';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useAction from '@hooks/useAction';
import useFormats from '@hooks/useFormats';
import useNow from '@hooks/useNow';
import {selectUsers} from '@redux/selectors';
import {selectEntriesOf} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import DecisionButtons from '../DecisionButtons';
import ClockOutSheet from './ClockOutSheet';
import useDecide from './useDecide';

// After these the request leaves the screen, and an error shown beside it would go too.
const SETTLED_ALREADY = ['already_decided', 'request_withdrawn'];

export default function RequestDecisions({request, resting}) {
  const {t} = useTranslation();
  const decide = useDecide();
  const f = useFormats();
  const person = useSelector(state => selectUsers(state)[request.userId]);
  const now = useNow();
  const [sheet, setSheet] = useState(null);
  const needsEnd = useSelector(
    state =>
      request.kind === 'clock_in' &&
      needsClockOut(request, selectEntriesOf(state, request.userId), now),
  );

  async function answer(status, more) {
    try {
      await decide(request, {status, ...more});
      toast.success(t(`timesheets.request.${status}`));
    } catch (error) {
      if (!SETTLED_ALREADY.includes(error.code)) {
        throw error;
      }
      toast.error(error);
    }
  }

  const approving = useAction(() => answer('approved'));
  const close = () => setSheet(null);

  return (
    <>
      <DecisionButtons
        resting={resting}
        error={approving.error}
        buttons={[
          {
            label: t('timesheets.actions.reject'),
            onPress: () => setSheet('reject'),
          },
          {
            label: t('timesheets.actions.approve'),
            busy: approving.busy,
            onPress: needsEnd ? () => setSheet('end') : approving.run,
          },
        ]}
      />
      <ReasonSheet
        visible={sheet === 'reject'}
        onClose={close}
        optional
        danger
        title={t('timesheets.request.rejectTitle')}
        text={t('timesheets.request.rejectText', {name: f.name(person)})}
        confirmLabel={t('timesheets.request.rejectConfirm')}
        onConfirm={reason => answer('rejected', {reason})}
      />
      {sheet === 'end' ? (
        <ClockOutSheet
          request={request}
          onClose={close}
          onConfirm={clockOut => answer('approved', {clockOut})}
        />
      ) : null}
    </>
  );
}
