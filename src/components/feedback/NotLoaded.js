import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Stands in for what a query hasn't brought: its failure with a way to try again, or else a spinner. */
export default function NotLoaded({
  query: {error, isFetching, refetch},
  ...wording
}) {
  return error && !isFetching ? (
    <ErrorState error={error} onRetry={refetch} {...wording} />
  ) : (
    <LoadingState />
  );
}
