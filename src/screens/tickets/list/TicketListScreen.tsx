import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import {
  Button,
  PageHeading,
  Screen,
  SheetPresence,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import { useTicketInvalidation } from '../../../hooks/useTickets';
import { useBackButton } from '../../../navigation/useBackButton';
import type { Ticket, TicketSummary } from '../../../services/api/types';
import { spacing, useAppTheme } from '../../../theme';
import { RefreshErrorNotice } from '../RefreshErrorNotice';
import { BookingCard } from './BookingCard';
import { buildDayRow, buildMatchRow } from './bookingRows';
import { DayFilters } from './DayFilters';
import { DayListState } from './DayListState';
import { CalendarSheet, PccSheet } from './FilterSheets';
import { NoPccScreen } from './NoPccScreen';
import { SearchControls } from './SearchControls';
import { SearchState } from './SearchState';
import { formatDaySubtitle, formatSearchSubtitle } from './subtitles';
import { useDayList } from './useDayList';
import { useNewTickets } from './useNewTickets';
import { useSearch } from './useSearch';

export function TicketListScreen() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const { today, pccs } = useMe();
  const isOnline = useIsOnline();
  const invalidateTickets = useTicketInvalidation();
  const dayList = useDayList();
  const newTickets = useNewTickets(dayList);
  const search = useSearch(openTicket);
  const [openSheet, setOpenSheet] = useState<'pccs' | 'calendar' | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useBackButton(search.isActive, search.cancel);

  function openTicket(ticketId: string) {
    newTickets.markAsSeen(ticketId);
    // A slow search can finish after the user has gone to another tab.
    if (navigation.isFocused()) {
      navigation.navigate('TicketDetail', { ticketId });
    }
  }

  async function refresh() {
    setIsRefreshing(true);
    await invalidateTickets();
    setIsRefreshing(false);
  }

  if (pccs.length === 0) {
    return <NoPccScreen />;
  }

  const openCalendar = () => setOpenSheet('calendar');
  const closeSheet = () => setOpenSheet(null);

  const header = (
    <View style={styles.header}>
      <PageHeading
        title={t('tickets.title')}
        subtitle={
          search.isActive
            ? formatSearchSubtitle(search)
            : formatDaySubtitle(dayList, today)
        }
        action={
          search.isActive && (
            <Button
              variant="text"
              label={t('common.cancel')}
              onPress={search.cancel}
              style={styles.cancel}
            />
          )
        }
      />
      <SearchControls search={search} />
      {!search.isActive && (
        <DayFilters
          dayList={dayList}
          onOpenPccs={() => setOpenSheet('pccs')}
          onOpenCalendar={openCalendar}
        />
      )}
      <RefreshErrorNotice
        query={search.isActive ? search.query : dayList.query}
      />
    </View>
  );

  const emptyList = (
    <View style={styles.emptyList}>
      {search.isActive ? (
        <SearchState search={search} />
      ) : (
        <DayListState dayList={dayList} onOpenCalendar={openCalendar} />
      )}
    </View>
  );

  return (
    <Screen scrollable={false}>
      <FlashList<Ticket | TicketSummary>
        testID="booking-list"
        data={search.isActive ? search.query.data : dayList.summaries}
        keyExtractor={booking => booking.id}
        renderItem={({ item: booking }) => (
          <BookingCard
            row={
              'passengers' in booking
                ? buildMatchRow(booking, today)
                : buildDayRow(booking, newTickets.isNew(booking.id))
            }
            onPress={() => openTicket(booking.id)}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyList}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing && isOnline}
            onRefresh={refresh}
            colors={[colors.primary]}
            tintColor={colors.secondaryText}
            progressBackgroundColor={colors.surface}
          />
        }
        // A new booking appears at the top, and must not scroll the search field away.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      <SheetPresence>
        {openSheet === 'pccs' && (
          <PccSheet dayList={dayList} onClose={closeSheet} />
        )}
      </SheetPresence>
      <SheetPresence>
        {openSheet === 'calendar' && (
          <CalendarSheet dayList={dayList} onClose={closeSheet} />
        )}
      </SheetPresence>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.page,
    paddingTop: 16,
    paddingBottom: spacing.cardGap,
  },
  cancel: { marginRight: -12 },
  emptyList: { paddingHorizontal: spacing.page, paddingBottom: spacing.page },
});
