import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, PageHeading, Screen } from '../../../components';
import { useMe } from '../../../hooks/useMe';

export function NoPccScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      >
        {role === 'admin' && (
          <Button
            label={t('tickets.noPcc.openProfile')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
