import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConnectionCheck, useIsOnline } from '../hooks/useConnectivity';
import { describeError } from '../services/api/describeError';
import { hasErrorCode } from '../services/api/errors';
import { spacing, type Tone } from '../theme';
import { Button } from './Button';
import { IconCircle } from './Circle';
import type { IconName } from './Icon';
import { SkeletonRows } from './Skeleton';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconCircle icon={icon} size={88} tone={tone} />
      <Text centered role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text centered color="secondaryText" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

function RetryButton(props: { onPress: () => void; busy?: boolean }) {
  const { t } = useTranslation();
  return (
    <Button
      {...props}
      variant="tonal"
      icon="refresh"
      label={t('common.retry')}
    />
  );
}

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ error, onRetry, title }: ErrorStateProps) {
  const { t } = useTranslation();
  const isNetworkError = hasErrorCode(error, 'unreachable', 'timeout');
  return (
    <EmptyState
      icon={isNetworkError ? 'cloud-alert-outline' : 'alert-circle-outline'}
      tone="error"
      title={title ?? t('common.loadFailed')}
      message={describeError(error)}
    >
      <RetryButton onPress={onRetry} />
    </EmptyState>
  );
}

interface OfflineStateProps {
  title?: string;
  message?: string;
}

/** Retry checks the connection again; paused queries then resume by themselves. */
export function OfflineState({ title, message }: OfflineStateProps) {
  const { t } = useTranslation();
  const connectionCheck = useConnectionCheck();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={title ?? t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    >
      <RetryButton
        busy={connectionCheck.isPending}
        onPress={connectionCheck.mutate}
      />
      {connectionCheck.data === false && (
        <Text centered role="alert" variant="caption" color="secondaryText">
          {t('common.offline.stillOffline')}
        </Text>
      )}
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  offline?: OfflineStateProps;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/**
 * Renders `children` once the query has data, and until then its loading, offline or error state.
 * A failed refetch keeps the data on screen, so that a form built on it keeps its input.
 */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  offline,
  errorTitle,
  children,
}: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!isOnline) {
    return <OfflineState {...offline} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={errorTitle}
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.page,
    paddingVertical: 28,
  },
  title: { marginTop: 18, maxWidth: 270 },
  message: { marginTop: 6, maxWidth: 300 },
  actions: { gap: 8, marginTop: 18, minWidth: 150 },
});
