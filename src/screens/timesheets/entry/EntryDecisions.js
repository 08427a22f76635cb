import {isProvisional} from '@punchwell/rules/provisional';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import useAction from '@hooks/useAction';
import useSave from '@hooks/useSave';
import {selectCanReview} from '@redux/accessSelectors';
import {useAcceptEntriesMutation} from '@redux/endpoints/timesheets';
import {isFlaggedForgotten} from '@redux/leavingSelectors';
import {
  selectEntryInTheWay,
  selectPendingRequestFor,
} from '@redux/timesheetSelectors';
import {toast} from '@utils/toast';
import DecisionButtons from '../DecisionButtons';
import StandingSheet from './StandingSheet';
import useMealDecision from './useMealDecision';

/** What a manager most likely wants to do with the entry, the likeliest last. */
function choicesFor(entry, isBlocked, hasRequest) {
  if (entry.standing === 'void') {
    return ['restore'];
  }
  if (isProvisional(entry) && hasRequest) {
    return ['edit'];
  }
  if (entry.standing === 'held') {
    return ['void', isBlocked ? 'edit' : 'count'];
  }
  if (isFlaggedForgotten(entry)) {
    return [entry.clockOut ? 'accept' : 'leaveOpen', 'end'];
  }
  if (entry.openFlags[0] === 'meal_missed') {
    return isBlocked ? ['edit'] : ['waive', 'pay'];
  }
  const change = entry.clockOut ? 'edit' : 'close';
  if (entry.openFlags.length === 0) {
    return [change];
  }
  return entry.openFlags.includes('long_break')
    ? ['accept', change]
    : [change, 'accept'];
}

export default function EntryDecisions({entry, resting}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const save = useSave();
  const [acceptEntries] = useAcceptEntriesMutation();
  const inTheWay = useSelector(state => selectEntryInTheWay(state, entry));
  const canReview = useSelector(state => selectCanReview(state, entry.userId));
  const request = useSelector(state => selectPendingRequestFor(state, entry));
  const meals = useMealDecision(entry);
  const [seen, setSeen] = useState(null);

  const accepting = useAction(async () => {
    await save(acceptEntries({ids: [entry.id], versions: [entry.version]}));
    toast.success(t('timesheets.review.accepted', {count: 1}));
  });

  const accept = {busy: accepting.busy, onPress: accepting.run};
  const edit = params => ({
    onPress: () => navigate(ROUTES.ENTRY_FORM, {entryId: entry.id, ...params}),
  });
  const restore = {onPress: () => setSeen(entry)};
  const answer = choice => ({
    busy: meals.isSending(choice),
    onPress: () => meals.decide(choice),
  });
  const buttons = {
    accept,
    count: accept,
    leaveOpen: accept,
    edit: edit(),
    close: edit(),
    end: edit({ending: true}),
    waive: answer('waive'),
    pay: answer('pay'),
    restore,
    void: {...restore, kind: 'dangerOutline'},
  };
  // A manager may edit an entry of their own that only another manager may accept.
  const choices = choicesFor(entry, inTheWay || !canReview, request).filter(
    name => canReview || buttons[name] !== accept,
  );

  return (
    <>
      <DecisionButtons
        resting={resting}
        error={accepting.error ?? meals.error}
        buttons={choices.map(name => ({
          label: t(`timesheets.actions.${name}`),
          ...buttons[name],
        }))}
      />
      {seen ? (
        <StandingSheet entry={seen} onClose={() => setSeen(null)} />
      ) : null}
    </>
  );
}
