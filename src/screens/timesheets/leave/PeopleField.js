import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ChosenPeople from '@components/inputs/PeopleField';
import usePeople from '@hooks/usePeople';
import {selectRevieweeIds} from '@redux/accessSelectors';
import {selectUserId} from '@redux/selectors';

/** The people whom leave is entered for. */
export default function PeopleField({onChange}) {
  const {t} = useTranslation();
  const {values} = useFormikContext();
  const myId = useSelector(selectUserId);
  const revieweeIds = useSelector(selectRevieweeIds);
  const {people, options} = usePeople();
  const chosen = new Set(values.userIds);
  const offered = people.filter(
    ({id, active}) =>
      chosen.has(id) || (active && (id === myId || revieweeIds.has(id))),
  );
  const offeredIds = new Set(offered.map(({id}) => id));
  const isOwnWaiting = chosen.has(myId) && !revieweeIds.has(myId);

  return (
    <ChosenPeople
      label={t('leave.form.people')}
      hint={isOwnWaiting ? t('leave.form.ownWaits') : null}
      people={offered}
      options={options.filter(({value}) => offeredIds.has(value))}
      onChange={onChange}
    />
  );
}
