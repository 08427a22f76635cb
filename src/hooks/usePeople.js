import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectUsers} from '@redux/selectors';
import useFormats from './useFormats';

/** Everyone who has ever been on the team, by name: as `people`, and as `options` for a sheet. */
export default function usePeople() {
  const users = useSelector(selectUsers);
  const f = useFormats();
  return useMemo(() => {
    const names = new Intl.Collator(f.language, {numeric: true});
    const people = Object.values(users).sort((a, b) =>
      names.compare(f.name(a), f.name(b)),
    );
    return {
      people,
      options: people.map(person => ({
        value: person.id,
        label: f.name(person),
      })),
    };
  }, [users, f]);
}
