import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, FieldCard, Section, Text } from '../../../components';
import { useSession } from '../../../hooks/useSession';

const STEPS = [
  'requestFiles',
  'createKey',
  'runUploader',
  'issueTicket',
] as const;

export function ConnectionSteps() {
  const { t } = useTranslation();
  const { serverUrl } = useSession();
  return (
    <Section title={t('imports.steps.title')}>
      <FieldCard>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <Avatar initials={String(index + 1)} size={40} />
            <View style={styles.text}>
              <Text variant="title">{t(`imports.steps.${step}.title`)}</Text>
              <Text selectable color="secondaryText">
                {t(`imports.steps.${step}.message`, { serverUrl })}
              </Text>
            </View>
          </View>
        ))}
      </FieldCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
