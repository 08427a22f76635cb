import {useNavigation} from '@react-navigation/native';
import {useIsOpen} from './usePane';

/** The props of a row that opens a screen, and is marked while that screen is open beside it. */
export default function useOpener(name, params) {
  const {navigate} = useNavigation();
  return {
    onPress: () => navigate(name, params),
    'aria-current': useIsOpen(name, params) || undefined,
  };
}
