import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { i18n } from '../i18n';
import { ConfirmDialog, type DialogQuestion } from './ConfirmDialog';

export function getDiscardQuestion(): DialogQuestion {
  return {
    destructive: true,
    icon: 'pencil-off-outline',
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
  };
}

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
  return (
    <ConfirmDialog
      {...getDiscardQuestion()}
      visible={visible}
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
