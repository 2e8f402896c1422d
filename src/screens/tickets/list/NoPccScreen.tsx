import { useTranslation } from 'react-i18next';

import { EmptyState, PageHeading, Screen } from '../../../components';
import { useMe } from '../../../hooks/useMe';

export function NoPccScreen() {
  const { t } = useTranslation();
  const { role } = useMe().user;
  return (
    <Screen>
      <PageHeading
        title={t('tickets.title')}
        subtitle={t('tickets.subtitle.general')}
      />
      <EmptyState
        icon="office-building-plus-outline"
        {...t(`tickets.noPcc.${role}`, { returnObjects: true })}
      />
    </Screen>
  );
}
