import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectUsers} from '@redux/selectors';
import useFormats from './useFormats';

/** Gives the function that says whose some rows are, such as "Ana Lima, Sam Rivera and 3 more". */
export default function useFewNames(most = 2) {
  const {t} = useTranslation();
  const f = useFormats();
  const users = useSelector(selectUsers);

  return rows => {
    const ids = [...new Set(rows.map(({userId}) => userId))];
    const shown = ids.slice(0, most);
    const names = shown.map(id => f.name(users[id])).join(', ');
    const more = ids.length - shown.length;
    return more > 0 ? t('team.waiting.andMore', {names, more}) : names;
  };
}
