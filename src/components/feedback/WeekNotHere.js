import {useTranslation} from 'react-i18next';
import NotLoaded from './NotLoaded';

/** Stands in for a week that the phone doesn't hold in full, so that no partial total is shown. */
export default function WeekNotHere({range}) {
  const {t} = useTranslation();
  const offline = range.error?.code === 'offline' && {
    title: t('timesheets.week.notSaved'),
    text: t('timesheets.week.notSavedText'),
  };
  return <NotLoaded query={range} {...offline} />;
}
