import {payrollNames} from '@punchwell/rules/names';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Avatar from '@components/badges/Avatar';
import ListRow from '@components/cards/ListRow';
import SearchField from '@components/controls/SearchField';
import EmptyState from '@components/feedback/EmptyState';
import Divider from '@components/layout/Divider';
import Screen from '@components/layout/Screen';
import usePeople from '@hooks/usePeople';
import {search} from '@utils/search';
import PayrollIdSheet from './PayrollIdSheet';

function lastNameFirst(person) {
  const {firstName, lastName} = payrollNames(person);
  return [lastName, firstName].filter(Boolean).join(', ');
}

const wordsOf = ({name, label, payrollId}) =>
  [name, label, payrollId].join(' ');

/** Everyone as payroll files name them. */
export default function PayrollPeopleScreen({route}) {
  const {t, i18n} = useTranslation();
  const {people} = usePeople();
  const [words, setWords] = useState('');
  const [editedId, setEditedId] = useState(null);
  const known = useMemo(() => {
    const names = new Intl.Collator(i18n.language);
    return people
      .filter(({erasedAt}) => !erasedAt)
      .map(person => ({...person, label: lastNameFirst(person)}))
      .sort((a, b) => names.compare(a.label, b.label));
  }, [people, i18n.language]);

  return (
    <>
      <Screen
        plain
        title={t('payroll.people.title')}
        top={<SearchField value={words} onChange={setWords} />}
        contentStyle={styles.list}
        list={{
          data: search(known, words, wordsOf),
          initialNumToRender: 14,
          renderItem: ({item: person}) => (
            <ListRow
              left={<Avatar user={person} />}
              label={person.label}
              value={person.payrollId ?? t('payroll.people.noId')}
              onPress={() => setEditedId(person.id)}
            />
          ),
          ItemSeparatorComponent: Divider,
          ListEmptyComponent: (
            <EmptyState picture="search" title={t('common.noMatches')} />
          ),
        }}
      />
      {editedId ? (
        <PayrollIdSheet
          userIds={[editedId]}
          format={route.params.format}
          onClose={() => setEditedId(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({list: {gap: 0, paddingTop: 0}});
