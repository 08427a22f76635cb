import {useSelector} from 'react-redux';
import {useLoadRangeQuery} from '@redux/endpoints/history';
import {selectHoldsRange} from '@redux/selectors';

/** Brings these dates' records onto the phone, unless it holds them already. */
export default function useRecordRange({from, to, userId}) {
  const range = {from, to, userId};
  const held = useSelector(state => selectHoldsRange(state, range));
  const {error, isFetching, refetch} = useLoadRangeQuery(range, {skip: held});
  const failure = held || isFetching ? undefined : error;
  return {loading: !held && !failure, error: failure, retry: refetch};
}
