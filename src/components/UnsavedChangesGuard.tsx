import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardDialog({
  visible,
  onDiscard,
  onCancel,
}: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      destructive
      visible={visible}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}

/**
 * Asks before a stack screen is left while `when` is true, whether by the header's button,
 * Android's back button or the iOS back gesture.
 */
export function UnsavedChangesGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) {
    return null;
  }
  return (
    <DiscardDialog
      visible
      onDiscard={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
