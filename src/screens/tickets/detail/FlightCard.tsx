import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Card, Divider, Text } from '../../../components';
import type { Segment, Ticket } from '../../../services/api/types';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import {
  describeSegmentStatus,
  formatFlightNumber,
  formatOperatingCarrier,
} from '../../../utils/travelLabels';
import { FactList, hasFacts } from './FactList';
import { FlightRoute } from './FlightRoute';
import { formatSegmentPassengers, summarizeSegment } from './segmentFacts';

interface FlightCardProps {
  ticket: Ticket;
  segment: Segment;
}

export function FlightCard({ ticket, segment }: FlightCardProps) {
  const { t } = useTranslation();
  const facts = summarizeSegment(ticket, segment);
  // A flight's status at ticketing says nothing once every ticket is void or replaced.
  const status = listIssuedPassengers(ticket).length > 0 && segment.status;
  const remarks = [
    segment.airline_pnr &&
      t('ticketDetail.flights.airlineReference', { pnr: segment.airline_pnr }),
    formatOperatingCarrier(segment),
    formatSegmentPassengers(ticket, segment),
  ].filter(Boolean);
  return (
    <Card large contentStyle={styles.card}>
      <View style={styles.header}>
        <Avatar initials={segment.carrier} size={34} />
        <View style={styles.headerText}>
          <View style={styles.flightLine}>
            <Text variant="label" style={styles.flight}>
              {segment.carrier_name && `${segment.carrier_name} `}
              <Text color="secondaryText">{formatFlightNumber(segment)}</Text>
            </Text>
            {status && <Badge {...describeSegmentStatus(status)} />}
          </View>
          {remarks.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {remarks.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      <FlightRoute segment={segment} />
      {hasFacts(facts) && (
        <>
          <Divider />
          <FactList facts={facts} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  headerText: { flex: 1 },
  flightLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
  flight: { flexShrink: 1 },
});
