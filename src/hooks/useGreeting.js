import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectMe, selectOrg} from '@redux/selectors';
import useFormats from './useFormats';
import useSwitchEmployer from './useSwitchEmployer';

function partOfDay(time) {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/**
 * The header of a first screen: hello by name and the day, or when `brief` only where they are.
 * Someone with several employers is told which this is in place of the day, and can switch.
 */
export default function useGreeting(now, {brief} = {}) {
  const {t} = useTranslation();
  const f = useFormats();
  const [name] = f.name(useSelector(selectMe)).split(' ');
  const org = useSelector(selectOrg);
  const switching = useSwitchEmployer();
  const employer = switching && org?.name;
  const actions = [switching];
  return brief
    ? {title: employer ?? t('common.tabs.home'), actions}
    : {
        title: t(`clock.greeting.${partOfDay(f.timeOf(now))}`, {name}),
        subtitle: employer ?? f.longDay(now),
        actions,
      };
}
