import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DiscardDialog, ErrorNotice, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useIsUploading } from '../../../hooks/useUploads';
import { LIMITED_FONT_SCALE } from '../../../theme';
import type { FormProps } from './fields';
import { countDirtyFields } from './formValues';

interface SaveBarProps extends FormProps {
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
  onDiscard: () => void;
}

export function SaveBar({
  form: { control },
  isSaving,
  error,
  onSave,
  onDiscard,
}: SaveBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const { dirtyFields } = useFormState({ control });
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const count = countDirtyFields(dirtyFields);
  return (
    <View style={styles.bar}>
      <ErrorNotice error={error} />
      <View style={styles.actions}>
        <Text
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.count}
        >
          {t('controlPanel.unsavedChanges', { count })}
        </Text>
        <Button
          variant="text"
          label={t('controlPanel.discard')}
          disabled={isSaving || isUploading}
          onPress={() => setIsAskingToDiscard(true)}
        />
        <Button
          label={t('common.save')}
          busy={isSaving}
          disabled={!isOnline || isUploading}
          onPress={onSave}
          style={styles.save}
        />
      </View>
      <DiscardDialog
        visible={isAskingToDiscard}
        onDiscard={() => {
          setIsAskingToDiscard(false);
          onDiscard();
        }}
        onCancel={() => setIsAskingToDiscard(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, gap: 12 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  count: { flexGrow: 1, flexShrink: 1 },
  save: { flexGrow: 1, maxWidth: 104, minHeight: 46 },
});
