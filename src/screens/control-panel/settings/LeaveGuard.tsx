import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../../components';
import { useTabGuard } from '../../../navigation/tabGuard';

interface LeaveGuardProps {
  isDirty: boolean;
  /** While false, the user leaves without a question and the changes stay in the tab. */
  canSave: boolean;
  onSave: () => Promise<void>;
  onDiscard: () => void;
}

interface BlockedExit {
  leave: () => void;
  step: 'asking' | 'answered';
}

/** Asks what to do with unsaved changes before another tab opens. */
export function LeaveGuard({
  isDirty,
  canSave,
  onSave,
  onDiscard,
}: LeaveGuardProps) {
  const { t } = useTranslation();
  const [exit, setExit] = useState<BlockedExit>();
  useTabGuard(isDirty && canSave, leave => setExit({ leave, step: 'asking' }));

  // After a failed save the form is still dirty, and the user stays to see the cause.
  useEffect(() => {
    if (exit?.step === 'answered') {
      setExit(undefined);
      if (!isDirty) {
        exit.leave();
      }
    }
  }, [exit, isDirty]);

  if (exit?.step !== 'asking') {
    return null;
  }
  return (
    <ConfirmDialog
      visible
      icon="content-save-edit-outline"
      title={t('controlPanel.leave.title')}
      message={t('controlPanel.leave.message')}
      confirmLabel={t('controlPanel.leave.save')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={async () => {
        setExit(undefined);
        await onSave();
        setExit({ ...exit, step: 'answered' });
      }}
      onCancel={() => setExit(undefined)}
    >
      <Button
        variant="dangerTonal"
        label={t('controlPanel.leave.discard')}
        onPress={() => {
          onDiscard();
          setExit({ ...exit, step: 'answered' });
        }}
      />
    </ConfirmDialog>
  );
}
