import {groupByPerson} from '@punchwell/rules/totals';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import Button from '@components/buttons/Button';
import FactRow from '@components/cards/FactRow';
import Text from '@components/text/Text';
import useFormats from '@hooks/useFormats';
import {selectUsers} from '@redux/selectors';
import {changeText} from '../wording';

const PEOPLE_SHOWN = 5;

/** How a reopened period differs from its earlier closing, person by person. */
export default function Difference({difference}) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);
  const [limit, setLimit] = useState(PEOPLE_SHOWN);
  const people = [...groupByPerson(difference)];

  return (
    <View>
      <Text variant="label">
        {t(`payroll.reopened.${people.length > 0 ? 'differs' : 'same'}`)}
      </Text>
      {people.slice(0, limit).map(([userId, lines]) => (
        <FactRow
          key={userId}
          label={f.name(users[userId])}
          value={changeText(t, f, lines)}
        />
      ))}
      {people.length > limit ? (
        <Button
          kind="link"
          label={t('payroll.reopened.showAll', {number: people.length})}
          onPress={() => setLimit(Infinity)}
        />
      ) : null}
    </View>
  );
}
