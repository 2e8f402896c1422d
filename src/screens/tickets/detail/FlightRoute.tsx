import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Icon, Text } from '../../../components';
import type { Segment } from '../../../services/api/types';
import { LIMITED_FONT_SCALE, typography, useAppTheme } from '../../../theme';
import {
  formatDayMarker,
  formatDuration,
  formatFlightTime,
  formatShortFlightDate,
} from '../../../utils/flightTimes';
import { preventLineBreaks } from '../../../utils/lineBreaks';
import { spellOut } from '../../../utils/spokenText';
import { formatStops, formatTerminal } from '../../../utils/travelLabels';

/** Shortens "Indira Gandhi International Airport" to "Indira Gandhi Intl". */
function shortenAirportName(name: string): string {
  return name.replace(/ International( Airport)?\b/, '\u00a0Intl');
}

interface EndpointProps {
  side: 'from' | 'to';
  segment: Segment;
}

function Endpoint({ side, segment }: EndpointProps) {
  const { t } = useTranslation();
  const isArrival = side === 'to';
  const code = segment[`${side}_iata`];
  const city = segment[`${side}_city`];
  const terminal = segment[`${side}_terminal`];
  const localTime = isArrival ? segment.arr : segment.dep;
  const time = localTime && formatFlightTime(localTime);
  const dayMarker = isArrival && formatDayMarker(segment);
  const date = localTime
    ? formatShortFlightDate(localTime)
    : t('travel.openDate');
  const airportName = segment[`${side}_name`];
  const location = [
    city,
    terminal && preventLineBreaks(formatTerminal(terminal)),
  ].filter(Boolean);
  const details = [
    location.join(' · '),
    airportName && shortenAirportName(airportName),
  ];
  const description = [
    t(`ticketDetail.flights.${isArrival ? 'arrives' : 'departs'}`),
    spellOut(code),
    time,
    date,
    ...location,
    airportName,
  ];
  const alignment = isArrival && styles.arrivalText;
  return (
    <View
      accessible
      role="group"
      aria-label={description.filter(Boolean).join(', ')}
      style={styles.endpoint}
    >
      <Text
        variant="display"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={alignment}
      >
        {code}
      </Text>
      {time && (
        <Text
          tabular
          variant="title"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={alignment}
        >
          {time}
          {dayMarker && (
            <Text variant="label" color="warning">{` ${dayMarker}`}</Text>
          )}
        </Text>
      )}
      <Text variant="footnote" style={[styles.date, alignment]}>
        {date}
      </Text>
      {details.filter(Boolean).map((detail, index) => (
        <Text
          key={index}
          variant="caption"
          color="secondaryText"
          style={alignment}
        >
          {detail}
        </Text>
      ))}
    </View>
  );
}

// A dashed border on one side of a View is not drawn on iOS.
function DashedLine() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.dashes}>
      <Svg width="100%" height={2}>
        <Line
          x1="0"
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
      </Svg>
    </View>
  );
}

/** The two airports side by side, with the flight's path between their codes. */
export function FlightRoute({ segment }: { segment: Segment }) {
  const { duration_minutes: minutes } = segment;
  const stops = segment.stop_count ? formatStops(segment) : null;
  const summary = [minutes !== null && formatDuration(minutes), stops];
  return (
    <View style={styles.route}>
      <Endpoint side="from" segment={segment} />
      <Endpoint side="to" segment={segment} />
      <View style={styles.path}>
        <View aria-hidden style={styles.pathLine}>
          <DashedLine />
          <View style={styles.airplane}>
            <Icon name="airplane" color="primary" />
          </View>
          <DashedLine />
        </View>
        <Text
          centered
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {summary.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  route: { flexDirection: 'row', gap: 16 },
  endpoint: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  arrivalText: { textAlign: 'right' },
  date: { marginBottom: 2 },
  // Lies over the inner ends of both endpoints, so that airport names can use the card's width.
  path: { position: 'absolute', left: 78, right: 78, gap: 3 },
  pathLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: typography.display.lineHeight,
  },
  dashes: { flex: 1, height: 2 },
  airplane: { transform: [{ rotate: '45deg' }] },
});
