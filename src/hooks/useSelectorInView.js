import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

const always = () => true;

/** Like `useSelector`, but a screen that is behind another catches up only when it is shown again. */
export default function useSelectorInView(select) {
  return useSelector(select, useIsFocused() ? Object.is : always);
}
