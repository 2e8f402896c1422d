import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SnackbarProvider } from './src/components';
import { SessionProvider } from './src/components/SessionProvider';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import {
  type DeviceServices,
  DeviceServicesProvider,
} from './src/services/device';
import { useAppTheme } from './src/theme';

interface AppProps {
  deviceServices: DeviceServices;
  serverUrl: string;
}

export default function App({ deviceServices, serverUrl }: AppProps) {
  const theme = useAppTheme();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme.paper}>
            <DeviceServicesProvider deviceServices={deviceServices}>
              <SessionProvider serverUrl={serverUrl}>
                <SnackbarProvider>
                  <RootNavigator />
                </SnackbarProvider>
              </SessionProvider>
            </DeviceServicesProvider>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
