import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, QueryState, Screen, Text } from '../../components';
import { buildSampleTicket, createBarcodeCache } from '../../documents';
import { useBranding } from '../../hooks/useBranding';
import { useMe } from '../../hooks/useMe';
import type { RootScreenProps } from '../../navigation/types';
import type { DocumentFormat } from '../../services/api/types';
import { spacing, useAppTheme } from '../../theme';
import { DocumentView } from '../tickets/preview/DocumentView';
import { FormatControl } from '../tickets/preview/FormatControl';
import { PageSkeleton } from '../tickets/preview/PageSkeleton';
import { listPreviewNotes } from '../tickets/preview/previewNotes';

export function SamplePreviewScreen({
  route,
}: RootScreenProps<'SamplePreview'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { settings, isUnsaved } = route.params;
  const { today, agency } = useMe();
  const brandingQuery = useBranding(settings, { ignoreSubAgency: true });
  const [barcodes] = useState(createBarcodeCache);
  const [format, setFormat] = useState<DocumentFormat>('separate');
  const selection = useMemo(() => ({ format }), [format]);
  const branding = brandingQuery.data;
  const source = useMemo(
    () =>
      branding && {
        ticket: buildSampleTicket(today, agency.currency),
        settings,
        agencyCurrency: agency.currency,
        branding,
        barcodes,
      },
    [today, agency.currency, settings, branding, barcodes],
  );

  return (
    <Screen
      title={t('controlPanel.sample.title')}
      scrollable={false}
      contentStyle={styles.content}
    >
      <View style={[styles.controls, { backgroundColor: colors.surface }]}>
        <FormatControl value={format} onChange={setFormat} />
        <Text centered variant="caption" color="secondaryText">
          {t(`controlPanel.sample.${isUnsaved ? 'unsaved' : 'saved'}`)}
        </Text>
        {source &&
          listPreviewNotes(source, selection).map(note => (
            <Notice key={note.message} {...note} />
          ))}
      </View>
      <QueryState
        query={brandingQuery}
        errorTitle={t('preview.loadFailed')}
        skeleton={<PageSkeleton />}
      >
        {() => source && <DocumentView source={source} selection={selection} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The pages scroll beneath the home indicator.
  content: { paddingBottom: 0 },
  controls: { gap: 10, paddingHorizontal: spacing.page, paddingVertical: 12 },
});
