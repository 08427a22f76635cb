import {useSelector} from 'react-redux';
import {useLoadRangeQuery} from '@redux/endpoints/history';
import {selectHoldsRange, selectRestoring} from '@redux/selectors';

/** Brings these dates' records onto the phone, unless it holds them already. */
export default function useRecordRange({from, to, userId}) {
  const range = {from, to, userId};
  const isHere = useSelector(state => selectHoldsRange(state, range));
  const skip = useSelector(selectRestoring) || isHere;
  const {error, isFetching, refetch} = useLoadRangeQuery(range, {skip});
  return {isHere, error, isFetching, refetch};
}
