import {useSelector} from 'react-redux';
import {useRulesStartQuery} from '@redux/endpoints/payRules';

/**
 * Whether the organisation has any hours, or undefined until that is known. A phone holds only
 * recent ones, so with none it asks the server, by `query`.
 */
export default function useHasHours() {
  const holdsHours = useSelector(state => state.records.entries.size > 0);
  const query = useRulesStartQuery(undefined, {skip: holdsHours});
  const hasHours = holdsHours || (query.data && Boolean(query.data.from));
  return {hasHours, query};
}
