import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { useIsOnline } from '../hooks/useConnectivity';
import { Button } from './Button';
import type { IconName } from './Icon';
import { ErrorNotice } from './Notice';
import { Screen } from './Screen';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

interface FormScreenProps {
  title: string;
  isDirty: boolean;
  /** The screen goes back when the mutation has succeeded. */
  mutation: { isPending: boolean; isSuccess: boolean };
  /** A failure that belongs to no field. */
  error: Error | null;
  onSubmit: () => void;
  submitDisabled?: boolean;
  submitLabel?: string;
  submitIcon?: IconName;
  children: ReactNode;
}

/** A stack screen that holds one form, with its button, error and unsaved-changes guard. */
export function FormScreen({
  title,
  isDirty,
  mutation: { isPending, isSuccess },
  error,
  onSubmit,
  submitDisabled = false,
  submitLabel,
  submitIcon,
  children,
}: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ScrollView>(null);

  // Leaves after the render that has switched the guard off.
  useEffect(() => {
    if (isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [error]);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <Button
          icon={submitIcon}
          label={submitLabel ?? t('common.save')}
          busy={isPending}
          disabled={!isOnline || isSuccess || submitDisabled}
          onPress={onSubmit}
          style={styles.submit}
        />
      }
    >
      <UnsavedChangesGuard when={isDirty && !isSuccess} />
      <ErrorNotice error={error} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  submit: { flex: 1 },
});
