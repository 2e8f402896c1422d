import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  PageHeading,
  QueryState,
  Screen,
  SearchField,
} from '../../components';
import { useFaq } from '../../hooks/useSupport';
import type { Faq } from '../../services/api/types';
import { spacing } from '../../theme';
import { ContactSection } from './ContactSection';
import { FaqCard, FaqSkeleton } from './FaqCard';
import { filterFaq, type TopicFilter } from './filterFaq';

const TOPIC_FILTERS: TopicFilter[] = ['all', 'usage', 'security', 'dgca'];

export function HelpScreen() {
  const { t } = useTranslation();
  const faqQuery = useFaq();
  const listRef = useRef<FlashListRef<Faq>>(null);
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState<TopicFilter>('all');
  const [expandedId, setExpandedId] = useState<string>();

  function clearFilters() {
    setSearchText('');
    setTopic('all');
  }

  const header = (
    <View style={styles.header}>
      <PageHeading
        title={t('help.title')}
        subtitle={t('help.subtitle')}
        action={
          <Chip
            icon="message-text-outline"
            label={t('help.contact.shortcut')}
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        }
      />
      <SearchField
        label={t('help.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {TOPIC_FILTERS.map(filter => (
          <Chip
            key={filter}
            exclusive
            label={t(`help.topics.${filter}`)}
            selected={filter === topic}
            onPress={() => setTopic(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );

  const emptyList = (
    <View style={styles.block}>
      <QueryState
        query={faqQuery}
        skeleton={<FaqSkeleton />}
        errorTitle={t('help.loadFailed')}
        offline={{
          title: t('help.offlineTitle'),
          message: t('help.offlineMessage'),
        }}
      >
        {() => (
          <EmptyState
            icon="text-search"
            title={t('help.noMatch.title')}
            message={t('help.noMatch.message')}
          >
            <Button
              variant="tonal"
              label={t('help.noMatch.showAll')}
              onPress={clearFilters}
            />
          </EmptyState>
        )}
      </QueryState>
    </View>
  );

  return (
    <Screen scrollable={false}>
      <FlashList
        ref={listRef}
        data={filterFaq(faqQuery.data ?? [], topic, searchText)}
        keyExtractor={entry => entry.id}
        renderItem={({ item: entry }) => (
          <FaqCard
            entry={entry}
            isExpanded={entry.id === expandedId}
            onToggle={() =>
              setExpandedId(entry.id === expandedId ? undefined : entry.id)
            }
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyList}
        ListFooterComponent={
          <View style={styles.footer}>
            <ContactSection />
          </View>
        }
        // Filtering replaces the rows, and must not scroll the search field away.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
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
  block: { paddingHorizontal: spacing.page },
  footer: { padding: spacing.page, paddingTop: 8 },
});
