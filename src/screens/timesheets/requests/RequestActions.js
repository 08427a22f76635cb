import {isProvisional} from '@punchwell/rules/provisional';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useSave from '@hooks/useSave';
import {selectCanReview} from '@redux/accessSelectors';
import {useWithdrawLeaveMutation} from '@redux/endpoints/leave';
import {useWithdrawCorrectionMutation} from '@redux/endpoints/timesheets';
import {selectUserId} from '@redux/selectors';
import {isLeave, isPending, selectEntry} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import CancelLeave from '../leave/CancelLeave';
import RequestDecisions from './RequestDecisions';

function Withdraw({request}) {
  const {t} = useTranslation();
  const save = useSave();
  const [asking, setAsking] = useState(false);
  const voidsShift = useSelector(state =>
    isProvisional(selectEntry(state, request.entryId)),
  );
  const [withdrawCorrection] = useWithdrawCorrectionMutation();
  const [withdrawLeave] = useWithdrawLeaveMutation();
  const withdraw = isLeave(request) ? withdrawLeave : withdrawCorrection;
  return (
    <>
      <Button
        kind="dangerOutline"
        label={t('timesheets.withdraw.button')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        danger
        icon="undo-variant"
        title={t('timesheets.withdraw.title')}
        text={t(voidsShift ? 'ask.withdrawText' : 'timesheets.withdraw.text')}
        cancelLabel={t('timesheets.withdraw.keep')}
        confirmLabel={t('timesheets.withdraw.confirm')}
        onConfirm={async () => {
          await save(withdraw({id: request.id}));
          toast.success(t('timesheets.withdraw.done'));
        }}
      />
    </>
  );
}

/** Whatever the signed-in person may do about a request. */
export default function RequestActions({request}) {
  const canReview = useSelector(state =>
    selectCanReview(state, request.userId),
  );
  const isMine = useSelector(selectUserId) === request.userId;

  return (
    <>
      {canReview && isPending(request) ? (
        <RequestDecisions request={request} />
      ) : null}
      {isMine && isPending(request) ? <Withdraw request={request} /> : null}
      {canReview && isLeave(request) && request.status === 'approved' ? (
        <CancelLeave request={request} />
      ) : null}
    </>
  );
}
