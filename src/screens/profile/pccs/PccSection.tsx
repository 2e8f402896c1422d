import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Chip,
  Icon,
  Row,
  RowGroup,
  Section,
  SheetPresence,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import type { Pcc } from '../../../services/api/types';
import { ShortenedRowGroup } from '../ShortenedRowGroup';
import { AddPccSheet } from './AddPccSheet';
import { PccSheet } from './PccSheet';

export function PccSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { user, pccs } = useMe();
  const [isAdding, setIsAdding] = useState(false);
  const [openedPcc, setOpenedPcc] = useState<Pcc>();
  const isAdministrator = user.role === 'admin';

  const rows = pccs.map(pcc => (
    <Row
      key={pcc.id}
      icon="office-building-outline"
      title={pcc.code}
      subtitle={pcc.label}
      truncatesSubtitle
      disabled={!isOnline}
      onPress={isAdministrator ? () => setOpenedPcc(pcc) : undefined}
      trailing={
        <View style={styles.trailing}>
          {pcc.code === user.default_pcc && (
            <Badge tone="success" label={t('profile.pccs.default')} />
          )}
          {isAdministrator && <Icon name="chevron-right" />}
        </View>
      }
    />
  ));

  return (
    <Section
      title={t('profile.pccs.title')}
      subtitle={t(`profile.pccs.subtitle.${user.role}`)}
      action={
        isAdministrator && (
          <Chip
            icon="plus"
            label={t('profile.pccs.addShort')}
            accessibilityLabel={t('profile.pccs.addTitle')}
            disabled={!isOnline}
            onPress={() => setIsAdding(true)}
          />
        )
      }
    >
      {rows.length > 0 ? (
        <ShortenedRowGroup>{rows}</ShortenedRowGroup>
      ) : (
        <RowGroup>
          <Row
            icon="office-building-plus-outline"
            tone="neutral"
            {...t(`profile.pccs.empty.${user.role}`, { returnObjects: true })}
          />
        </RowGroup>
      )}
      <SheetPresence>
        {isAdding && <AddPccSheet onClose={() => setIsAdding(false)} />}
      </SheetPresence>
      <SheetPresence>
        {openedPcc && (
          <PccSheet pcc={openedPcc} onClose={() => setOpenedPcc(undefined)} />
        )}
      </SheetPresence>
    </Section>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
