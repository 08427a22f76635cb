import {mealChoiceOf} from '@punchwell/rules/meals';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ErrorNotice from '@components/feedback/ErrorNotice';
import Notice from '@components/feedback/Notice';
import Text from '@components/text/Text';
import {ROUTES} from '@constants/routes';
import useFormatsOn from '@hooks/useFormatsOn';
import {selectCanReview} from '@redux/accessSelectors';
import useMealDecision from './useMealDecision';

const TONES = {pay: 'violet', waive: 'slate'};

/** What was wrong with a day's meals and, once a manager has answered, what they decided. */
export default function MealNotice({entry}) {
  const {t} = useTranslation();
  const f = useFormatsOn(entry.workDate);
  const {navigate} = useNavigation();
  const canReview = useSelector(state => selectCanReview(state, entry.userId));
  const {decide, error} = useMealDecision(entry);
  const choice = mealChoiceOf(entry);
  const [first] = entry.missedMeals;
  if (!first) return null;

  const describe = ({meal, problem, dueAt, start, minutes = 0}) =>
    t(`meals.problems.${problem}`, {
      meal: t(`meals.which.${meal}`),
      due: f.time(dueAt),
      start: start && f.time(start),
      length: f.duration(minutes),
    });
  const action = choice
    ? {label: t('meals.decideAgain'), onPress: () => decide(null)}
    : {
        label: t('meals.editTimes'),
        onPress: () => navigate(ROUTES.ENTRY_FORM, {entryId: entry.id}),
      };

  return (
    <>
      <Notice
        icon="silverware-fork-knife"
        tone={TONES[choice] ?? 'yellow'}
        title={t(`meals.titles.${choice ?? first.problem}`)}
        text={entry.missedMeals.map(describe).join('\n')}
        action={canReview && action}>
        {canReview && !choice ? (
          <Text variant="caption">{t('meals.guidance')}</Text>
        ) : null}
      </Notice>
      <ErrorNotice error={error} />
    </>
  );
}
