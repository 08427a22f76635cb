import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import useNavigationTheme from './useNavigationTheme';

const Stack = createNativeStackNavigator();

/**
 * A stack of `screens`' loaders by route name or, with none, of its children alone. It has no addresses, so
 * a browser's history never holds a person's screen.
 */
export default function KioskStack({screens, children}) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {screens ? (
          Object.entries(screens).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={load} />
          ))
        ) : (
          <Stack.Screen name="Kiosk">{() => children}</Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
