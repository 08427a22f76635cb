import {useSelector} from 'react-redux';
import {useIsInView} from './usePane';

const always = () => true;

/** Like `useSelector`, but a screen that is behind another catches up only when it is shown again. */
export default function useSelectorInView(select) {
  return useSelector(select, useIsInView() ? Object.is : always);
}
