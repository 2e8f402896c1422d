import { NavigationContainer } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useSessionStatus } from '../hooks/useSession';
import { LaunchPage } from '../screens/auth/LaunchPage';
import { useAppTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { SignedInRoot } from './SignedInRoot';

export function RootNavigator() {
  const theme = useAppTheme();
  const status = useSessionStatus();
  const queryClient = useQueryClient();

  if (status === 'restoring') {
    return <LaunchPage />;
  }
  // The key discards the navigation state, and any error, together with the session.
  return (
    <ErrorBoundary key={status} onRestart={() => queryClient.clear()}>
      <NavigationContainer theme={theme.navigation}>
        {status === 'signedIn' ? <SignedInRoot /> : <AuthStack />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
