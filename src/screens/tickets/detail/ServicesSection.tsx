import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup, Section, Text } from '../../../components';
import { i18n } from '../../../i18n';
import type { Segment, Ticket } from '../../../services/api/types';
import { spacing } from '../../../theme';
import {
  getBookingSeatAndMeal,
  listPassengerFlights,
  type PassengerFlight,
} from '../../../utils/passengerFlights';
import { formatPassengerName } from '../../../utils/passengerNames';
import { spellOut } from '../../../utils/spokenText';
import { formatBaggage, formatMeal } from '../../../utils/travelLabels';
import { listShownPassengers, listShownSegments } from '../shownFlights';
import { FactList, type Facts, hasFacts } from './FactList';

type Services = Pick<PassengerFlight, 'segment' | 'seat' | 'meal' | 'baggage'>;

interface ServiceGroup {
  name: string;
  flights: { segment: Segment; facts: Facts }[];
}

function buildGroup(name: string, services: Services[]): ServiceGroup {
  const flights = services.map(({ segment, seat, meal, baggage }) => ({
    segment,
    facts: {
      seat,
      baggage: baggage && formatBaggage(baggage),
      meal: meal && formatMeal(meal),
    },
  }));
  return { name, flights: flights.filter(({ facts }) => hasFacts(facts)) };
}

function listGroups(ticket: Ticket): ServiceGroup[] {
  const passengerGroups = listShownPassengers(ticket).map(passenger =>
    buildGroup(
      formatPassengerName(passenger.name),
      listPassengerFlights(ticket, passenger),
    ),
  );
  const bookingGroup = buildGroup(
    i18n.t('ticketDetail.services.wholeBooking'),
    listShownSegments(ticket).map(segment => ({
      segment,
      baggage: null,
      ...getBookingSeatAndMeal(ticket, segment),
    })),
  );
  return [...passengerGroups, bookingGroup].filter(
    group => group.flights.length > 0,
  );
}

/** Who sits where, eats what and checks in how much, flight by flight. */
export function ServicesSection({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const groups = listGroups(ticket);
  // With one passenger, the flight cards already say all of it.
  if (groups.length === 0 || ticket.passengers.length === 1) {
    return null;
  }
  return (
    <Section title={t('ticketDetail.services.title')}>
      <RowGroup inset={false}>
        {groups.map((group, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            <Text variant="title">{group.name}</Text>
            {group.flights.map(({ segment, facts }, flightIndex) => (
              <View key={flightIndex} style={styles.flight}>
                <View
                  accessible
                  role="group"
                  aria-label={t('ticketDetail.flights.spokenRoute', {
                    from: spellOut(segment.from_iata),
                    to: spellOut(segment.to_iata),
                  })}
                >
                  <Text
                    variant="footnote"
                    color="secondaryText"
                    style={styles.route}
                  >
                    {`${segment.from_iata} → ${segment.to_iata}`}
                  </Text>
                </View>
                <FactList facts={facts} style={styles.facts} />
              </View>
            ))}
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: 6,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 12,
  },
  flight: { flexDirection: 'row', gap: 4 },
  route: { minWidth: 78, paddingRight: 6 },
  facts: { flex: 1, rowGap: 2 },
});
