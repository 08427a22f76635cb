import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Pill from '@components/buttons/Pill';
import {usesClock} from '@redux/teamSelectors';
import SelectField from './SelectField';

const MOST_NAMED = 3;

/** Several of `people`, as a form's `userIds`. "Everyone" is those of them who clock in. */
export default function PeopleField({people, options, onChange, ...props}) {
  const {t} = useTranslation();
  const {values, setFieldValue, setFieldError} = useFormikContext();
  const chosen = new Set(values.userIds);
  const everyone = people.filter(usesClock).map(({id}) => id);
  const others = everyone.filter(id => !chosen.has(id));

  function chooseEveryone() {
    const all = [...chosen, ...others];
    setFieldValue('userIds', all);
    setFieldError('userIds', undefined);
    onChange?.(all);
  }

  return (
    <View>
      <SelectField
        {...props}
        name="userIds"
        multiple
        onChange={onChange}
        summary={
          chosen.size > MOST_NAMED
            ? t('team.picker.people', {count: chosen.size})
            : null
        }
        options={
          options ?? people.map(({id, name}) => ({value: id, label: name}))
        }
      />
      {others.length > 0 ? (
        <Pill
          label={t('team.picker.everyone', {number: everyone.length})}
          onPress={chooseEveryone}
        />
      ) : null}
    </View>
  );
}
