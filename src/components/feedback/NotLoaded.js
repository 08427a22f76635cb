import {useTranslation} from 'react-i18next';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Stands in for what a query hasn't brought: a spinner, then its failure, with a way to try again if that could help. */
export default function NotLoaded({
  query: {error, isFetching, refetch},
  ...wording
}) {
  const {t} = useTranslation();
  if (!error || isFetching) return <LoadingState />;
  return error.code === 'not_found' ? (
    <EmptyState
      picture="search"
      title={t('web.notFound.record')}
      text={t('web.notFound.text')}
    />
  ) : (
    <ErrorState error={error} onRetry={refetch} {...wording} />
  );
}
