import {NavigationContainer} from '@react-navigation/native';
import {StatusBar} from 'react-native';
import {useSelector} from 'react-redux';
import {ROUTES} from '@constants/routes';
import {useEmployers} from '@providers/RuntimeProvider';
import {selectNeedsEnrolment} from '@redux/punchSelectors';
import {selectSession} from '@redux/selectors';
import LinkPrompt from '@screens/employers/LinkPrompt';
import NotFoundScreen from './NotFoundScreen';
import createPaneNavigator from './panes/createPaneNavigator';
import {ROLE_TABS} from './roleTabs';
import {SCREENS} from './screens';
import {STACKS, selectStackName} from './stacks';
import Tabs from './Tabs';
import useAddresses from './useAddresses';
import useNavigationTheme from './useNavigationTheme';
import WithinReach from './WithinReach';

const Stack = createPaneNavigator();

const LOADERS = {
  ...SCREENS,
  [ROUTES.TABS]: () => Tabs,
  [ROUTES.NOT_FOUND]: () => NotFoundScreen,
};

// Someone who is clocking in shouldn't wait for a screen to slide.
const OPTIONS = {[ROUTES.CLOCK_IN]: {animation: 'none'}};

const ENROLMENT_OVER_HOME = {
  routes: [{name: ROUTES.TABS}, {name: ROUTES.FACE_ENROLMENT}],
};

const selectOpensOnEnrolment = state =>
  ROLE_TABS[selectStackName(state)]?.[0].name === ROUTES.HOME &&
  selectSession(state).fresh &&
  selectNeedsEnrolment(state);

const screenLayout = props => <WithinReach {...props} />;

/** Picks the stack from who is signed in. */
export default function RootNavigator() {
  const theme = useNavigationTheme();
  const addresses = useAddresses();
  const visitor = useSelector(selectStackName);
  const {url} = useEmployers().showing;
  const stack = visitor === 'signedOut' && !url ? 'noServer' : visitor;
  const opensOnEnrolment = useSelector(selectOpensOnEnrolment);

  return (
    // A new key drops the history, so no screen outlives the stack that it was opened in.
    <NavigationContainer
      key={stack}
      theme={theme}
      {...addresses}
      initialState={opensOnEnrolment ? ENROLMENT_OVER_HOME : undefined}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{headerShown: false}}>
        {STACKS[stack].map(name => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={LOADERS[name]}
            options={OPTIONS[name]}
          />
        ))}
      </Stack.Navigator>
      <LinkPrompt />
    </NavigationContainer>
  );
}
