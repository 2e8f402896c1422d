import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import type { Ticket } from '../../../services/api/types';
import { formatMoney } from '../../../utils/money';
import { listIssuedPassengers } from '../../../utils/passengerFlights';

interface GenerateBarProps {
  ticket: Ticket;
  onGenerate: () => void;
}

export function GenerateBar({ ticket, onGenerate }: GenerateBarProps) {
  const { t } = useTranslation();
  const hasIssuedTicket = listIssuedPassengers(ticket).length > 0;
  return (
    <>
      <View accessible style={styles.total}>
        {hasIssuedTicket ? (
          <>
            <Text variant="caption" color="secondaryText">
              {t('ticketDetail.ticketedTotal')}
            </Text>
            <Text tabular variant="section" maxFontSizeMultiplier={1.2}>
              {formatMoney(ticket.fare.total, ticket.fare.currency)}
            </Text>
          </>
        ) : (
          <Text variant="label" color="secondaryText">
            {t('ticketDetail.noValidTicket')}
          </Text>
        )}
      </View>
      <Button
        icon="file-document-outline"
        label={t('ticketDetail.generate')}
        disabled={!hasIssuedTicket}
        onPress={onGenerate}
        style={styles.generate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexShrink: 1 },
  generate: { flexGrow: 2 },
});
