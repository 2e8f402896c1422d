import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Icon, Row, RowGroup, Text } from '../../../components';
import { useSettings } from '../../../hooks/useSettings';
import type { Passenger, Ticket } from '../../../services/api/types';
import { preventLineBreaks } from '../../../utils/lineBreaks';
import { formatPassengerName } from '../../../utils/passengerNames';
import { spellOut } from '../../../utils/spokenText';
import { formatTicketNumber } from '../../../utils/ticketNumbers';
import { formatPassengerType } from '../../../utils/travelLabels';
import { listPassengerBadges, listPassengerNotes } from './passengerLabels';

interface PassengerListProps {
  ticket: Ticket;
  onEdit: (ticketNumber: string) => void;
}

function PassengerRow({
  ticket,
  passenger,
  onEdit,
}: PassengerListProps & { passenger: Passenger }) {
  const { t } = useTranslation();
  const settings = useSettings().data;
  const { ticket_number: ticketNumber } = passenger;
  const name = formatPassengerName(passenger.name);
  const type = formatPassengerType(passenger.type);
  const isIssued = passenger.status === 'issued';
  const badges = listPassengerBadges(
    passenger,
    settings && { type: settings.markup_type, currency: ticket.fare.currency },
  );
  const notes = listPassengerNotes(passenger, formatTicketNumber);
  const description = [
    name,
    type,
    t('ticketDetail.passenger.spokenTicket', {
      ticketNumber: spellOut(ticketNumber),
    }),
    ...badges.map(badge => badge.label),
    ...listPassengerNotes(passenger, spellOut),
  ].join(', ');
  // The override of a void ticket still applies to a shared fare, so it stays editable.
  const isEditable = isIssued || passenger.override !== null;

  const badgeList = badges.length > 0 && (
    <View
      style={[
        styles.badges,
        isEditable ? styles.badgesBelow : styles.badgesBeside,
      ]}
    >
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
  const row = (
    <Row
      title={name}
      subtitle={`${type} · ${preventLineBreaks(formatTicketNumber(ticketNumber))}`}
      leading={<Avatar name={name} tone={isIssued ? 'primary' : 'neutral'} />}
      trailing={isEditable ? <Icon name="tune-variant" /> : badgeList}
      accessibilityLabel={t('ticketDetail.passenger.options', { description })}
      onPress={isEditable ? () => onEdit(ticketNumber) : undefined}
    >
      {notes.map(note => (
        <Text key={note} variant="footnote" color="secondaryText">
          {note}
        </Text>
      ))}
      {isEditable && badgeList}
    </Row>
  );
  return isEditable ? (
    row
  ) : (
    <View accessible role="group" aria-label={description}>
      {row}
    </View>
  );
}

export function PassengerList(props: PassengerListProps) {
  return (
    <RowGroup>
      {props.ticket.passengers.map(passenger => (
        <PassengerRow
          key={passenger.ticket_number}
          passenger={passenger}
          {...props}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  badges: { gap: 6 },
  badgesBelow: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 6 },
  badgesBeside: { alignItems: 'flex-end' },
});
