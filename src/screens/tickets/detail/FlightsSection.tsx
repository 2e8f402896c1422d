import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, Section, Text } from '../../../components';
import type { Ticket } from '../../../services/api/types';
import { listLegs } from '../../../utils/trips';
import { listShownSegments } from '../shownFlights';
import { FlightCard } from './FlightCard';

export function FlightsSection({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const legs = listLegs(listShownSegments(ticket));
  return (
    <Section title={t('ticketDetail.flights.title')}>
      {legs.length === 0 && (
        <Notice tone="neutral" message={t('ticketDetail.flights.none')} />
      )}
      {legs.map(({ segment, layoverLabel }, index) => (
        <Fragment key={index}>
          {layoverLabel && (
            <View style={styles.layover}>
              <Icon name="clock-outline" size={16} color="warning" />
              <Text variant="label" color="warning" style={styles.layoverText}>
                {layoverLabel}
              </Text>
            </View>
          )}
          <FlightCard ticket={ticket} segment={segment} />
        </Fragment>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  layover: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  layoverText: { flexShrink: 1 },
});
