import { useTranslation } from 'react-i18next';

import { PageHeading, RowGroup, Screen, Section } from '../../components';
import { useMe } from '../../hooks/useMe';
import { AccountCard } from './AccountCard';
import { PccSection } from './pccs/PccSection';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { role } = useMe().user;
  return (
    <Screen>
      <PageHeading
        title={t('profile.title')}
        subtitle={t(`profile.subtitle.${role}`)}
      />
      <AccountCard />
      <PccSection />
      <Section title={t('profile.account')}>
        <RowGroup>
          <SignOutRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
