import {useSelector} from 'react-redux';
import {selectCan} from '@redux/accessSelectors';

/** Whether I may do an action of `rules/access.js`: to one person or, with no `userId`, at all. */
export default function useCan(action, userId) {
  return useSelector(state => selectCan(state, action, userId));
}
