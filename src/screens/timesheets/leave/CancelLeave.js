import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import SelectField from '@components/inputs/SelectField';
import SwitchField from '@components/inputs/SwitchField';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import {selectRevieweeIds} from '@redux/accessSelectors';
import {useCancelLeaveMutation} from '@redux/endpoints/leave';
import {selectLeaveList} from '@redux/leaveSelectors';
import {toast} from '@utils/toast';

/** Takes back approved leave: all of it, or the rest for someone who is back early. */
export default function CancelLeave({request}) {
  const {t} = useTranslation();
  const f = useFormats();
  const save = useSave();
  const [cancelLeave] = useCancelLeaveMutation();
  const [from, setFrom] = useState(null);
  const [forEveryone, setForEveryone] = useState(false);
  const {id, requestId, to, days} = request;
  const revieweeIds = useSelector(selectRevieweeIds);
  const takers = new Set(
    useSelector(selectLeaveList)
      .filter(day => day.requestId === requestId && day.status === 'approved')
      .map(({userId}) => userId)
      .filter(userId => revieweeIds.has(userId)),
  );

  return (
    <>
      <Button
        kind="dangerOutline"
        label={t('leave.cancel.button')}
        onPress={() => setFrom(request.from)}
      />
      <ReasonSheet
        visible={from !== null}
        onClose={() => setFrom(null)}
        danger
        title={t('leave.cancel.title')}
        text={t('leave.cancel.text')}
        cancelLabel={t('leave.cancel.keep')}
        confirmLabel={t('leave.cancel.confirm')}
        onConfirm={async reason => {
          await save(cancelLeave({id, from, to, reason, forEveryone}));
          toast.success(t('leave.cancel.done'));
        }}>
        {days.length > 1 ? (
          <SelectField
            label={t('leave.cancel.which')}
            options={days.map(({date}, index) => ({
              value: date,
              label: index
                ? t('leave.cancel.from', {day: f.day(date)})
                : t('leave.cancel.all'),
            }))}
            value={from}
            onChange={setFrom}
          />
        ) : null}
        {takers.size > 1 ? (
          <SwitchField
            label={t('leave.cancel.forEveryone', {number: takers.size})}
            value={forEveryone}
            onChange={setForEveryone}
          />
        ) : null}
        <ClosedDateNotice dates={[from]} />
      </ReasonSheet>
    </>
  );
}
