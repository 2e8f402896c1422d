import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, Text } from '../../../components';
import { getDeliveryBadge } from '../badges';
import { RecipientField } from './RecipientField';
import type { Draft, EmailValues } from './useEmailForm';

interface PassengerRecipientProps {
  form: UseFormReturn<EmailValues>;
  draft: Draft;
  name: string;
  canRetry: boolean;
  onRetry: () => void;
}

/** One passenger's address, with the status of their email and its own Retry. */
export function PassengerRecipient({
  form,
  draft,
  name,
  canRetry,
  onRetry,
}: PassengerRecipientProps) {
  const { t } = useTranslation();
  const { delivery } = draft;
  const problem = delivery?.problem;
  return (
    <View>
      <RecipientField
        form={form}
        draft={draft}
        label={name}
        labelAccessory={
          delivery && <Badge {...getDeliveryBadge(delivery.status)} />
        }
      />
      {problem && (
        <View style={styles.problem}>
          <Icon name="alert-circle-outline" size={16} color={problem.tone} />
          <Text
            role="alert"
            variant="caption"
            color={problem.tone}
            style={styles.message}
          >
            {problem.tone === 'warning' && `${problem.title}. `}
            {problem.message}
          </Text>
          <Button
            variant="text"
            label={t('common.retry')}
            accessibilityLabel={t('email.retryFor', { name })}
            disabled={!canRetry}
            onPress={onRetry}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginRight: -12,
    marginBottom: -12,
  },
  message: { flex: 1 },
});
