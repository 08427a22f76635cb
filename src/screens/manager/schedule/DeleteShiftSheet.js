import {workDateOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import {useDeleteShiftMutation} from '@redux/endpoints/schedule';
import {selectOrg, selectUsers} from '@redux/selectors';
import useFormatsOn from '@screens/timesheets/useFormatsOn';
import {joinFacts} from '@screens/timesheets/wording';
import {toast} from '@utils/toast';

export default function DeleteShiftSheet({shift, onClose, onDeleted}) {
  const {t} = useTranslation();
  const date = workDateOf(useSelector(selectOrg), shift.start);
  const f = useFormatsOn(date);
  const person = useSelector(selectUsers)[shift.userId];
  const [deleteShift] = useDeleteShiftMutation();
  const when = joinFacts(f.day(date), f.timeRange(shift.start, shift.end));

  async function confirm() {
    await deleteShift(shift.id).unwrap();
    toast.success(t('schedule.delete.done'));
    onDeleted();
  }

  return (
    <ConfirmSheet
      visible
      danger
      icon="trash-can-outline"
      title={t('schedule.delete.title')}
      text={`${f.name(person)}\n${when}`}
      confirmLabel={t('common.delete')}
      onConfirm={confirm}
      onClose={onClose}>
      <Notice text={t('schedule.delete.notice')} />
    </ConfirmSheet>
  );
}
