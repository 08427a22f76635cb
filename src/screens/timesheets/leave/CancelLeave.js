import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import SelectField from '@components/inputs/SelectField';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useFormats from '@hooks/useFormats';
import useSave from '@hooks/useSave';
import {useCancelLeaveMutation} from '@redux/endpoints/leave';
import {toast} from '@utils/toast';

/** Takes back approved leave: all of it, or the rest for someone who is back early. */
export default function CancelLeave({request}) {
  const {t} = useTranslation();
  const f = useFormats();
  const save = useSave();
  const [cancelLeave] = useCancelLeaveMutation();
  const [from, setFrom] = useState(null);
  const {id, to, days} = request;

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
          await save(cancelLeave({id, from, to, reason}));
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
      </ReasonSheet>
    </>
  );
}
