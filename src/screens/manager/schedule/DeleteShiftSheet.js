import {workDateOf} from '@punchwell/rules/payRules';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Notice from '@components/feedback/Notice';
import ConfirmSheet from '@components/sheets/ConfirmSheet';
import useFormatsOn from '@hooks/useFormatsOn';
import useNow from '@hooks/useNow';
import {useDeleteShiftMutation} from '@redux/endpoints/schedule';
import {selectOrg, selectUsers} from '@redux/selectors';
import {toast} from '@utils/toast';
import {joinFacts} from '@utils/wording';

export default function DeleteShiftSheet({shift, onClose, onDeleted}) {
  const {t} = useTranslation();
  const date = workDateOf(useSelector(selectOrg), shift.start);
  const f = useFormatsOn(date);
  const person = useSelector(selectUsers)[shift.userId];
  const [deleteShift] = useDeleteShiftMutation();
  const isAhead = useNow() < shift.start;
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
      {isAhead && person.active && !shift.draft ? (
        <Notice text={t('schedule.delete.notice')} />
      ) : null}
    </ConfirmSheet>
  );
}
