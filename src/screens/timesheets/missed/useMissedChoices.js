import {workDateOf} from '@punchwell/rules/payRules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useCan from '@hooks/useCan';
import useSave from '@hooks/useSave';
import {selectCanReview} from '@redux/accessSelectors';
import {useMarkAbsentMutation} from '@redux/endpoints/attendance';
import {selectOrg, selectUserId} from '@redux/selectors';
import {toast} from '@utils/toast';

/** What I can do about a shift that nobody worked: `choices` of `{icon, label, onPress}`, and how `marking` is going. */
export default function useMissedChoices({id, userId, start, attendance}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const save = useSave();
  const [markAbsent] = useMarkAbsentMutation();
  const date = workDateOf(useSelector(selectOrg), start);
  const isMine = useSelector(selectUserId) === userId;
  const edits = useCan('editHours', userId);
  const reviews = useSelector(state => selectCanReview(state, userId));
  const absent = attendance !== 'absent';

  const marking = useAction(async () => {
    await save(markAbsent({ids: [id], absent}));
    toast.success(
      absent ? t('attendance.marked', {count: 1}) : t('attendance.unmarked'),
    );
  });

  const choices = [
    (edits || isMine) && {
      icon: 'clock-plus-outline',
      label: t('attendance.choices.punches'),
      onPress: () =>
        edits
          ? navigate(ROUTES.ENTRY_FORM, {userId, date, shiftId: id})
          : navigate(ROUTES.CORRECTION_REQUEST, {date}),
    },
    (edits || isMine) && {
      icon: 'calendar-account-outline',
      label: t('attendance.choices.leave'),
      onPress: () =>
        navigate(ROUTES.LEAVE_FORM, {date, ...(edits && {userIds: [userId]})}),
    },
    reviews && {
      icon: absent ? 'account-off-outline' : 'undo',
      label: t(`attendance.choices.${absent ? 'absent' : 'unmark'}`),
      onPress: () => marking.run(),
    },
  ].filter(Boolean);

  return {choices, marking, date};
}
