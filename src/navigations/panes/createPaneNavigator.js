import {
  createNavigatorFactory,
  useNavigationBuilder,
} from '@react-navigation/native';
import {NativeStackView} from '@react-navigation/native-stack';
import {Dimensions, Platform} from 'react-native';
import {WIDE_FROM} from '@constants/layout';
import PaneRouter from './paneRouter';
import Panes from './Panes';

const TABLET_FROM = 600;

// Chosen once, since a screen would lose its state in moving from one kind of view to the other.
const {width, height} = Dimensions.get('screen');
const canBeWide =
  Platform.OS === 'web' ||
  (Math.min(width, height) >= TABLET_FROM &&
    Math.max(width, height) >= WIDE_FROM);

const StackView = canBeWide ? Panes : NativeStackView;

function PaneNavigator(props) {
  const {NavigationContent, ...stack} = useNavigationBuilder(PaneRouter, props);
  return (
    <NavigationContent>
      <StackView {...stack} />
    </NavigationContent>
  );
}

/** The phone's own stack on a phone, and panes in a browser or on a tablet. Their state is the same. */
export default createNavigatorFactory(PaneNavigator);
