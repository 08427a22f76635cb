import {useTranslation} from 'react-i18next';
import ErrorState from '@components/feedback/ErrorState';
import LoadingState from '@components/feedback/LoadingState';

/** Stands in for a week that the phone doesn't hold in full, so that no partial total is shown. */
export default function WeekNotHere({error, retry}) {
  const {t} = useTranslation();
  if (!error) {
    return <LoadingState />;
  }
  const offline = error.code === 'offline' && {
    title: t('timesheets.week.notSaved'),
    text: t('timesheets.week.notSavedText'),
  };
  return <ErrorState error={error} onRetry={retry} {...offline} />;
}
