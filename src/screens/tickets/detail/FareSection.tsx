import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Section, Text } from '../../../components';
import {
  formatFareLabel,
  formatSharedTotalLabel,
  hasSharedFare,
} from '../../../documents';
import type { Passenger, Ticket } from '../../../services/api/types';
import { formatMoney } from '../../../utils/money';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import { formatPassengerName } from '../../../utils/passengerNames';
import { formatTaxName, formatTicketStatus } from '../../../utils/travelLabels';
import { listShownPassengers } from '../shownFlights';

interface AmountLineProps {
  label: string;
  /** An unknown amount shows no line. */
  amount: string | null;
  currency: string;
  emphasis?: 'total' | 'excluded';
}

function AmountLine({ label, amount, currency, emphasis }: AmountLineProps) {
  if (amount === null) {
    return null;
  }
  const isTotal = emphasis === 'total';
  const isExcluded = emphasis === 'excluded';
  return (
    <View accessible style={styles.line}>
      <Text
        variant={isTotal ? 'title' : 'body'}
        color={isTotal ? 'text' : 'secondaryText'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        tabular
        variant={isTotal ? 'section' : 'label'}
        color={isExcluded ? 'secondaryText' : 'text'}
        style={isExcluded && styles.excluded}
      >
        {formatMoney(amount, currency)}
      </Text>
    </View>
  );
}

function FareBreakdown({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { fare } = ticket;
  const lines = [
    { label: formatFareLabel(listShownPassengers(ticket)), amount: fare.base },
    ...fare.taxes.map(({ code, amount }) => ({
      label: formatTaxName(code),
      amount,
    })),
    { label: t('ticketDetail.fare.gst'), amount: fare.gst },
    { label: t('documents.price.obFees'), amount: fare.ob_fees },
  ];
  return (
    <Card contentStyle={styles.card}>
      {lines.map((line, index) => (
        <AmountLine key={index} {...line} currency={fare.currency} />
      ))}
      <Divider style={styles.divider} />
      <AmountLine
        emphasis="total"
        label={
          hasSharedFare(ticket)
            ? formatSharedTotalLabel(ticket)
            : t('documents.price.total')
        }
        amount={fare.total}
        currency={fare.currency}
      />
    </Card>
  );
}

function PassengerFareLine({ passenger }: { passenger: Passenger }) {
  const { fare, status } = passenger;
  const name = formatPassengerName(passenger.name);
  const isIssued = status === 'issued';
  return (
    fare && (
      <AmountLine
        label={isIssued ? name : `${name} · ${formatTicketStatus(status)}`}
        amount={fare.total}
        currency={fare.currency}
        emphasis={isIssued ? undefined : 'excluded'}
      />
    )
  );
}

export function FareSection({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const isShared = hasSharedFare(ticket);
  const hasIssuedTicket = listIssuedPassengers(ticket).length > 0;
  const hasPassengerFares =
    !isShared && (ticket.passengers.length > 1 || !hasIssuedTicket);
  return (
    <Section
      title={t('ticketDetail.fare.title')}
      subtitle={t('ticketDetail.fare.subtitle')}
    >
      {(isShared || hasIssuedTicket) && <FareBreakdown ticket={ticket} />}
      {hasPassengerFares && (
        <Card contentStyle={styles.card}>
          <Text variant="label">{t('ticketDetail.fare.perPassenger')}</Text>
          {ticket.passengers.map(passenger => (
            <PassengerFareLine
              key={passenger.ticket_number}
              passenger={passenger}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1 },
  divider: { marginVertical: 4 },
  excluded: { textDecorationLine: 'line-through' },
});
