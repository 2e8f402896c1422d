import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Divider, Text } from '../../components';
import { useMe } from '../../hooks/useMe';
import { Identity } from './Identity';
import { getRoleLabel } from './roleLabels';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.fact}>
      <Text color="secondaryText">{label}</Text>
      <Text variant="label" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const { user, agency, sub_agency: subAgency } = useMe();
  return (
    <Card large contentStyle={styles.card}>
      <Identity user={user}>
        <Badge tone="primary" label={getRoleLabel(user)} />
      </Identity>
      <Divider style={styles.divider} />
      <Fact label={t('profile.agency')} value={agency.name} />
      {subAgency && (
        <Fact label={t('profile.subAgency')} value={subAgency.name} />
      )}
      <Fact
        label={t('profile.defaultPcc')}
        value={user.default_pcc ?? t('profile.notSet')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  divider: { marginVertical: 4 },
  fact: { flexDirection: 'row', gap: 16 },
  value: { flex: 1, textAlign: 'right' },
});
