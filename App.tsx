import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from './src/components';
import { SessionProvider } from './src/components/SessionProvider';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import {
  type DeviceServices,
  DeviceServicesProvider,
} from './src/services/device';
import { ThemeProvider } from './src/theme';

interface AppProps {
  deviceServices: DeviceServices;
  serverUrl: string;
}

export default function App({ deviceServices, serverUrl }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <DeviceServicesProvider deviceServices={deviceServices}>
              <SessionProvider serverUrl={serverUrl}>
                <SnackbarProvider>
                  <RootNavigator />
                </SnackbarProvider>
              </SessionProvider>
            </DeviceServicesProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
