import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import {useDecideMealsMutation} from '@redux/endpoints/timesheets';
import {toast} from '@utils/toast';

/** `decide(choice)` answers for the missed meals that `entry` shows, and null asks again. */
export default function useMealDecision({id, version, missedMeals}) {
  const {t} = useTranslation();
  const save = useSave();
  const [decideMeals] = useDecideMealsMutation();
  const [sent, setSent] = useState(null);
  const {run, busy, error} = useAction(async choice => {
    setSent(choice);
    const meals = missedMeals.map(({meal}) => meal);
    await save(decideMeals({id, version, meals, choice}));
    toast.success(t(`meals.done.${choice ?? 'reopened'}`));
  });
  return {decide: run, isSending: choice => busy && sent === choice, error};
}
