import { useTranslation } from 'react-i18next';

import { Button, ErrorState, OfflineState } from '../components';
import { StandalonePage } from '../components/StandalonePage';
import { useSignOut, useTokenRenewal } from '../hooks/useAuth';
import { useIsOnline } from '../hooks/useConnectivity';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { MeContext, useMeQuery } from '../hooks/useMe';
import { useFaq } from '../hooks/useSupport';
import { LaunchPage } from '../screens/auth/LaunchPage';
import { RootStack } from './RootStack';

/** Runs the background work of a signed-in user, and shows their screens once `/me` has loaded. */
export function SignedInRoot() {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  useTokenRenewal();
  useLiveUpdates();
  useFaq();

  if (meQuery.data) {
    return (
      <MeContext value={meQuery.data}>
        <RootStack />
      </MeContext>
    );
  }
  if (isOnline && !meQuery.isError) {
    return <LaunchPage />;
  }
  return (
    <StandalonePage>
      {isOnline && meQuery.isError ? (
        <ErrorState
          title={t('common.start.errorTitle')}
          error={meQuery.error}
          onRetry={meQuery.refetch}
        />
      ) : (
        <OfflineState
          title={t('common.start.offlineTitle')}
          message={t('common.start.offlineMessage')}
        />
      )}
      <Button variant="text" label={t('common.signOut')} onPress={signOut} />
    </StandalonePage>
  );
}
