import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PageHeading, Row, RowGroup, Screen, Section } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useMe } from '../../hooks/useMe';
import { AccountCard } from './AccountCard';
import { PccSection } from './pccs/PccSection';
import { SignOutRow } from './SignOutRow';

const ADMINISTRATOR_LINKS = [
  { screen: 'Team', textKey: 'team', icon: 'account-multiple-outline' },
  { screen: 'TicketImport', textKey: 'imports', icon: 'tray-arrow-down' },
  { screen: 'AgencyDetails', textKey: 'agency', icon: 'storefront-outline' },
] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { role } = useMe().user;
  return (
    <Screen>
      <PageHeading
        title={t('profile.title')}
        subtitle={t(`profile.subtitle.${role}`)}
      />
      <AccountCard />
      <PccSection />
      {role === 'admin' && (
        <Section title={t('profile.manage')}>
          <RowGroup>
            {ADMINISTRATOR_LINKS.map(({ screen, textKey, icon }) => (
              <Row
                key={screen}
                icon={icon}
                title={t(`${textKey}.title`)}
                subtitle={t(`${textKey}.rowSubtitle`)}
                disabled={!isOnline}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('profile.account')}>
        <RowGroup>
          <Row
            icon="lock-outline"
            title={t('profile.password.title')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOutRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
