import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components';
import type { Ticket } from '../../../services/api/types';
import { LIMITED_FONT_SCALE } from '../../../theme';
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
    <View style={styles.bar}>
      <View accessible style={styles.total}>
        {hasIssuedTicket ? (
          <>
            <Text variant="caption" color="secondaryText">
              {t('ticketDetail.ticketedTotal')}
            </Text>
            <Text
              tabular
              variant="section"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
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
    </View>
  );
}

const styles = StyleSheet.create({
  // The button moves below an amount that is too wide, which is never broken across lines.
  bar: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    rowGap: 8,
  },
  total: { flexGrow: 1, flexShrink: 1 },
  generate: { flexGrow: 2 },
});
