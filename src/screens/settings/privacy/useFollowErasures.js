import {useEffect} from 'react';

const RECHECK_MS = 5000;

/**
 * Keeps a query's deletion `requests` current. An erasure changes its person's row, and so their
 * `revision`. Its last step changes no row, so a pending one is asked about until it is done.
 */
export default function useFollowErasures(requests, revision, refetch) {
  const isPending = requests?.some(({status}) => status === 'pending');

  useEffect(() => {
    refetch();
  }, [revision, refetch]);

  useEffect(() => {
    if (!isPending) return;
    const timer = setInterval(refetch, RECHECK_MS);
    return () => clearInterval(timer);
  }, [isPending, refetch]);
}
