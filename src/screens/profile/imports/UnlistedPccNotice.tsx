import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, SheetPresence } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import type { UnlistedPcc } from '../../../services/api/types';
import { AddPccSheet } from '../pccs/AddPccSheet';

export function UnlistedPccNotice({
  pcc: { code, booking_count: count },
}: {
  pcc: UnlistedPcc;
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Notice
      tone="warning"
      title={t('imports.unlisted.title', { code, count })}
      message={t('imports.unlisted.message')}
    >
      <Button
        compact
        icon="plus"
        label={t('imports.unlisted.add', { code })}
        disabled={!isOnline}
        onPress={() => setIsAdding(true)}
        style={styles.add}
      />
      <SheetPresence>
        {isAdding && (
          <AddPccSheet initialCode={code} onClose={() => setIsAdding(false)} />
        )}
      </SheetPresence>
    </Notice>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginTop: 8 },
});
