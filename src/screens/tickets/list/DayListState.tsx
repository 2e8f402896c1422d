import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  QueryState,
  Section,
} from '../../../components';
import { BookingSkeleton } from './BookingCard';
import { PccChoices } from './PccChoices';
import type { DayList } from './useDayList';

interface DayListStateProps {
  dayList: DayList;
  onOpenCalendar: () => void;
}

/** Says why the day's list has no rows, and what to do next. */
export function DayListState({ dayList, onOpenCalendar }: DayListStateProps) {
  const { t } = useTranslation();
  if (dayList.pcc === null) {
    return (
      <Section
        title={t('tickets.pcc.sheetTitle')}
        subtitle={t('tickets.pcc.chooseMessage')}
      >
        <Card contentStyle={styles.pccs}>
          <PccChoices selectedPcc={null} onChoose={dayList.choosePcc} />
        </Card>
      </Section>
    );
  }
  return (
    <QueryState
      query={dayList.query}
      skeleton={<BookingSkeleton />}
      errorTitle={t('tickets.loadFailed')}
      offline={t('tickets.offline', { returnObjects: true })}
    >
      {summaries =>
        summaries.length === 0 ? (
          <EmptyState
            icon="ticket-outline"
            title={t('tickets.emptyDay.title')}
            message={t(
              dayList.isToday
                ? 'tickets.emptyDay.today'
                : 'tickets.emptyDay.earlier',
            )}
          >
            <Button
              variant="tonal"
              label={t('tickets.emptyDay.chooseDate')}
              onPress={onOpenCalendar}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="email-check-outline"
            tone="success"
            title={t('tickets.allEmailed.title')}
            message={t('tickets.allEmailed.message')}
          >
            <Button
              variant="tonal"
              label={t('tickets.allEmailed.showAll')}
              onPress={() => dayList.setIsNotEmailedOnly(false)}
            />
          </EmptyState>
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  pccs: { padding: 0, paddingVertical: 4, overflow: 'hidden' },
});
