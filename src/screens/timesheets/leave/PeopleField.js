import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Pill from '@components/buttons/Pill';
import SelectField from '@components/inputs/SelectField';
import usePeople from '@hooks/usePeople';
import {selectRevieweeIds} from '@redux/accessSelectors';
import {selectUserId} from '@redux/selectors';
import {usesClock} from '@redux/teamSelectors';

const MOST_NAMED = 3;

/** The people whom leave is entered for. "Everyone" is those of them who clock in. */
export default function PeopleField({onChange}) {
  const {t} = useTranslation();
  const {values, setFieldValue, setFieldError} = useFormikContext();
  const myId = useSelector(selectUserId);
  const revieweeIds = useSelector(selectRevieweeIds);
  const {people, options} = usePeople();
  const chosen = new Set(values.userIds);
  const offered = people.filter(
    ({id, active}) =>
      chosen.has(id) || (active && (id === myId || revieweeIds.has(id))),
  );
  const offeredIds = new Set(offered.map(({id}) => id));
  const everyone = offered.filter(usesClock).map(({id}) => id);
  const isOwnWaiting = chosen.has(myId) && !revieweeIds.has(myId);

  function chooseEveryone() {
    setFieldValue('userIds', everyone);
    setFieldError('userIds', undefined);
    onChange(everyone);
  }

  return (
    <View>
      <SelectField
        name="userIds"
        multiple
        label={t('leave.form.people')}
        summary={
          chosen.size > MOST_NAMED
            ? t('leave.people', {count: chosen.size})
            : null
        }
        hint={isOwnWaiting ? t('leave.form.ownWaits') : null}
        options={options.filter(({value}) => offeredIds.has(value))}
        onChange={onChange}
      />
      {everyone.some(id => !chosen.has(id)) ? (
        <Pill
          label={t('leave.form.everyone', {number: everyone.length})}
          onPress={chooseEveryone}
        />
      ) : null}
    </View>
  );
}
