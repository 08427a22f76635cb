import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectMe} from '@redux/selectors';
import useFormats from './useFormats';

function partOfDay(time) {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** The `title` and `subtitle` of a first screen: hello by name, and the day. */
export default function useGreeting(now) {
  const {t} = useTranslation();
  const f = useFormats();
  const [name] = f.name(useSelector(selectMe)).split(' ');
  return {
    title: t(`clock.greeting.${partOfDay(f.timeOf(now))}`, {name}),
    subtitle: f.longDay(now),
  };
}
