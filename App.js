import {SafeAreaProvider} from 'react-native-safe-area-context';
import ErrorBoundary from '@components/feedback/ErrorBoundary';
import ToastHost from '@components/feedback/ToastHost';
import KioskNavigator from '@navigations/KioskNavigator';
import RootNavigator from '@navigations/RootNavigator';
import KioskGate from '@providers/KioskGate';
import RuntimeProvider from '@providers/RuntimeProvider';

/** The whole app. Everything native comes in through `device`. */
export default function App({device, apiUrl}) {
  return (
    <SafeAreaProvider>
      <ErrorBoundary>
        <KioskGate device={device} apiUrl={apiUrl} kiosk={<KioskNavigator />}>
          <RuntimeProvider device={device} apiUrl={apiUrl}>
            <RootNavigator />
            <ToastHost />
          </RuntimeProvider>
        </KioskGate>
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}
