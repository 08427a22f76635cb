import {isProvisional} from '@punchwell/rules/provisional';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useSave from '@hooks/useSave';
import {selectCanReview} from '@redux/accessSelectors';
import {
  useCancelSickDayMutation,
  useWithdrawCorrectionMutation,
  useWithdrawSickDayMutation,
} from '@redux/endpoints/timesheets';
import {selectUserId} from '@redux/selectors';
import {isPending, isSickDay, selectEntry} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import RequestDecisions from './RequestDecisions';

/** A button that takes something back, after asking in `Question`. */
function TakeBack({name, text, Question, send}) {
  const {t} = useTranslation();
  const save = useSave();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="dangerOutline"
        label={t(`timesheets.${name}.button`)}
        onPress={() => setAsking(true)}
      />
      <Question
        visible={asking}
        onClose={() => setAsking(false)}
        danger
        icon="undo-variant"
        title={t(`timesheets.${name}.title`)}
        text={text ?? t(`timesheets.${name}.text`)}
        cancelLabel={t(`timesheets.${name}.keep`)}
        confirmLabel={t(`timesheets.${name}.confirm`)}
        onConfirm={async reason => {
          await save(send(reason));
          toast.success(t(`timesheets.${name}.done`));
        }}
      />
    </>
  );
}

/** Whatever the signed-in person may do about a request. */
export default function RequestActions({request}) {
  const {t} = useTranslation();
  const canReview = useSelector(state =>
    selectCanReview(state, request.userId),
  );
  const isMine = useSelector(selectUserId) === request.userId;
  const voidsShift = useSelector(state =>
    isProvisional(selectEntry(state, request.entryId)),
  );
  const [withdrawCorrection] = useWithdrawCorrectionMutation();
  const [withdrawSickDay] = useWithdrawSickDayMutation();
  const [cancelSickDay] = useCancelSickDayMutation();
  const withdraw = isSickDay(request) ? withdrawSickDay : withdrawCorrection;
  const {id, status} = request;

  return (
    <>
      {canReview && isPending(request) ? (
        <RequestDecisions request={request} />
      ) : null}
      {isMine && isPending(request) ? (
        <TakeBack
          name="withdraw"
          text={voidsShift ? t('ask.withdrawText') : null}
          Question={ConfirmSheet}
          send={() => withdraw({id})}
        />
      ) : null}
      {canReview && isSickDay(request) && status === 'approved' ? (
        <TakeBack
          name="cancelSick"
          Question={ReasonSheet}
          send={reason => cancelSickDay({id, reason})}
        />
      ) : null}
    </>
  );
}
