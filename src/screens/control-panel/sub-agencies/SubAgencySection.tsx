import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Chip,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Section,
  SkeletonRows,
  Text,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useSubAgencies } from '../../../hooks/useSubAgencies';
import type { SubAgency } from '../../../services/api/types';

function SubAgencyList({ subAgencies }: { subAgencies: SubAgency[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const addLabel = t('controlPanel.subAgencies.add');
  const openEmptyForm = () => navigation.navigate('SubAgency', {});

  if (subAgencies.length === 0) {
    return (
      <EmptyState
        icon="store-outline"
        title={t('controlPanel.subAgencies.emptyTitle')}
        message={t('controlPanel.subAgencies.emptyMessage')}
      >
        <Button
          icon="plus"
          label={addLabel}
          disabled={!isOnline}
          onPress={openEmptyForm}
        />
      </EmptyState>
    );
  }
  return (
    <Section
      title={t('controlPanel.subAgencies.title')}
      subtitle={t('controlPanel.subAgencies.subtitle')}
      action={
        <Chip
          icon="plus"
          label={t('controlPanel.subAgencies.addShort')}
          accessibilityLabel={addLabel}
          disabled={!isOnline}
          onPress={openEmptyForm}
        />
      }
    >
      <RowGroup>
        {subAgencies.map(subAgency => (
          <Row
            key={subAgency.id}
            leading={<Avatar name={subAgency.name} />}
            title={subAgency.name}
            subtitle={subAgency.email || subAgency.phone || subAgency.address1}
            truncatesSubtitle
            disabled={!isOnline}
            onPress={() => navigation.navigate('SubAgency', { subAgency })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText">
        {t('controlPanel.subAgencies.assignmentNote')}
      </Text>
    </Section>
  );
}

export function SubAgencySection() {
  const { t } = useTranslation();
  return (
    <QueryState
      query={useSubAgencies()}
      errorTitle={t('controlPanel.subAgencies.loadFailed')}
      skeleton={<SkeletonRows rowCount={3} />}
    >
      {subAgencies => <SubAgencyList subAgencies={subAgencies} />}
    </QueryState>
  );
}
