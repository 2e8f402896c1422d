import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

  // Leaves after the render that has switched the guard off.
  useEffect(() => {
    if (isSuccess && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <Screen
      title={title}
      footer={
        <View style={styles.footer}>
          <ErrorNotice error={error} />
          <Button
            icon={submitIcon}
            label={submitLabel ?? t('common.save')}
            busy={isPending}
            disabled={!isOnline || isSuccess || submitDisabled}
            onPress={onSubmit}
          />
        </View>
      }
    >
      <UnsavedChangesGuard when={isDirty && !isSuccess} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: 12 },
});
