import {useTranslation} from 'react-i18next';
import ClosedDateNotice from '@components/feedback/ClosedDateNotice';
import ReasonSheet from '@components/sheets/ReasonSheet';
import useClientId from '@hooks/useClientId';
import useFormatsOn from '@hooks/useFormatsOn';
import useSave from '@hooks/useSave';
import {useEditEntryMutation} from '@redux/endpoints/timesheets';
import {toast} from '@utils/toast';

const USUAL_REASONS = {
  void: ['duplicate', 'mistake'],
  restore: ['wronglyVoid'],
};

/** Voids an entry, or restores a void one. `entry` is as the manager saw it on opening this. */
export default function StandingSheet({entry, onClose}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const save = useSave();
  const [clientId] = useClientId();
  const [editEntry] = useEditEntryMutation();
  const {id, version} = entry;
  const [action, standing] =
    entry.standing === 'void' ? ['restore', 'counted'] : ['void', 'void'];

  return (
    <ReasonSheet
      visible
      onClose={onClose}
      danger={action === 'void'}
      title={t(`timesheets.${action}.title`)}
      text={t(`timesheets.${action}.text`, {
        day: f.day(entry.workDate),
        times: f.timeRange(entry.clockIn, entry.clockOut),
      })}
      usual={USUAL_REASONS[action].map(name =>
        t(`timesheets.form.reasons.${name}`),
      )}
      confirmLabel={t(`timesheets.${action}.confirm`)}
      onConfirm={async reason => {
        await save(editEntry({id, version, standing, reason, clientId}));
        toast.success(t(`timesheets.${action}.done`));
      }}>
      <ClosedDateNotice dates={[entry.workDate]} />
    </ReasonSheet>
  );
}
