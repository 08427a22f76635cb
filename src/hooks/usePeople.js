import {createSelector} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';
import {selectUsers} from '@redux/selectors';
import useFormats from './useFormats';

const selectPeople = createSelector(
  [selectUsers, (state, f) => f],
  (users, f) => {
    const {compare} = new Intl.Collator(f.language, {numeric: true});
    const options = Object.values(users)
      .map(person => ({value: person.id, label: f.name(person)}))
      .sort((a, b) => compare(a.label, b.label));
    return {people: options.map(({value}) => users[value]), options};
  },
);

/** Everyone who has ever been on the team, by name: as `people`, and as `options` for a sheet. */
export default function usePeople() {
  const f = useFormats();
  return useSelector(state => selectPeople(state, f));
}
