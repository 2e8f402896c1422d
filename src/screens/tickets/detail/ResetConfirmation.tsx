import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Notice } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface ResetConfirmationProps {
  busy: boolean;
  error: Error | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Takes the place of the sheet's Save button, and asks before the override is deleted. */
export function ResetConfirmation({
  busy,
  error,
  onConfirm,
  onCancel,
}: ResetConfirmationProps) {
  const { t } = useTranslation();
  const title = t('ticketDetail.override.resetTitle');
  useAnnouncement(title);
  return (
    <>
      <Notice
        tone="warning"
        title={title}
        message={t('ticketDetail.override.resetMessage')}
      />
      <ErrorNotice error={error} />
      <View style={styles.actions}>
        <Button
          variant="tonal"
          label={t('common.cancel')}
          disabled={busy}
          onPress={onCancel}
          style={styles.action}
        />
        <Button
          variant="danger"
          label={t('ticketDetail.override.resetConfirm')}
          busy={busy}
          onPress={onConfirm}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 12 },
  action: { flex: 1 },
});
