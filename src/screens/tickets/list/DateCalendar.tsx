import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { IconButton, Text, Touchable } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { MIN_TOUCH_SIZE, radius, useAppTheme } from '../../../theme';

// The library's own header and days take "today" from the phone rather than from the agency,
// and are smaller than a touch target.

interface MonthHeaderProps {
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { today } = useMe();
  return (
    <View>
      <View style={styles.monthLine}>
        <Text role="heading" variant="title" style={styles.month}>
          {month.toString('MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('tickets.date.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('tickets.date.nextMonth')}
          disabled={today.startsWith(month.toString('yyyy-MM'))}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {moment.weekdaysShort().map(weekday => (
          <Text
            key={weekday}
            centered
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayProps {
  date?: DateData;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

function Day({ date, marking, onPress }: DayProps) {
  const { colors } = useAppTheme();
  const { today } = useMe();
  if (!date) {
    return null;
  }
  const isSelected = marking?.selected === true;
  return (
    <Touchable
      role="radio"
      aria-label={moment.utc(date.dateString).format('dddd D MMMM YYYY')}
      aria-checked={isSelected}
      disabled={date.dateString > today}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        date.dateString === today && {
          backgroundColor: colors.primaryContainer,
        },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <Text
        centered
        tabular
        variant="title"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

interface DateCalendarProps {
  selectedDate: string;
  onChoose: (date: string) => void;
}

/** A month of ticketing dates that ends at the agency's today. */
export function DateCalendar({ selectedDate, onChoose }: DateCalendarProps) {
  const { isDark, calendar } = useAppTheme();
  const { today } = useMe();
  return (
    <Calendar
      // The library reads `theme` only when it mounts.
      key={String(isDark)}
      theme={{ ...calendar, weekVerticalMargin: 1 }}
      hideExtraDays
      initialDate={selectedDate}
      maxDate={today}
      markedDates={{ [selectedDate]: { selected: true } }}
      customHeader={MonthHeader}
      dayComponent={Day}
      onDayPress={({ dateString }) => onChoose(dateString)}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  // Six weeks fit, so that the month buttons stay in place from one month to the next.
  calendar: { minHeight: 348, paddingLeft: 2, paddingRight: 2 },
  monthLine: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, marginLeft: 14 },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  weekday: { flex: 1 },
  day: { width: MIN_TOUCH_SIZE, borderRadius: radius.pill },
});
