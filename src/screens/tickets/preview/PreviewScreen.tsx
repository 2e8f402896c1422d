import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, Screen, SheetPresence } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useSendEmail } from '../../../hooks/useEmails';
import type { RootScreenProps } from '../../../navigation/types';
import type { DocumentFormat } from '../../../services/api/types';
import { spacing, useAppTheme } from '../../../theme';
import { listIssuedPassengers } from '../../../utils/passengerFlights';
import { EmailSheet } from '../email/EmailSheet';
import { FormatControl } from './FormatControl';
import { PassengerPicker } from './PassengerPicker';
import { PreviewContent } from './PreviewContent';
import { listPreviewNotes } from './previewNotes';
import { useDocumentSource } from './useDocumentSource';
import { describeSharingError, usePdfSharing } from './usePdfSharing';

export function PreviewScreen({ route }: RootScreenProps<'Preview'>) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { ticketId } = route.params;
  const isOnline = useIsOnline();
  const sourceState = useDocumentSource(ticketId);
  const pdfSharing = usePdfSharing();
  // Held here, so that an idempotency key outlives the sheet.
  const sendEmail = useSendEmail();
  const [format, setFormat] = useState<DocumentFormat>('separate');
  const [excludedNumbers, setExcludedNumbers] = useState<string[]>([]);
  const [isEmailSheetOpen, setIsEmailSheetOpen] = useState(false);
  const { source } = sourceState;
  const ticket = source?.ticket;

  const passengers = useMemo(
    () => (ticket ? listIssuedPassengers(ticket) : []),
    [ticket],
  );
  const selection = useMemo(() => {
    const ticketNumbers = passengers
      .map(passenger => passenger.ticket_number)
      .filter(
        number => format !== 'separate' || !excludedNumbers.includes(number),
      );
    return { format, ticketNumbers };
  }, [passengers, format, excludedNumbers]);
  const canShare = isOnline && selection.ticketNumbers.length > 0;

  const actions = (
    <>
      <Button
        variant="tonal"
        icon="tray-arrow-down"
        label={t(
          pdfSharing.isPending ? 'preview.preparing' : 'preview.download',
        )}
        busy={pdfSharing.isPending}
        disabled={!canShare}
        onPress={() => source && pdfSharing.sharePdfs({ source, selection })}
        style={styles.download}
      />
      <Button
        icon="email-outline"
        label={t('preview.email')}
        // iOS cannot present the share sheet and the email sheet at once.
        disabled={!canShare || pdfSharing.isPending}
        onPress={() => setIsEmailSheetOpen(true)}
        style={styles.email}
      />
    </>
  );

  return (
    <Screen title={t('preview.title')} scrollable={false} footer={actions}>
      <View style={[styles.controls, { backgroundColor: colors.surface }]}>
        <FormatControl
          value={format}
          disabled={!isOnline}
          onChange={setFormat}
        />
        {format === 'separate' && passengers.length > 1 && (
          <PassengerPicker
            passengers={passengers}
            excludedTicketNumbers={excludedNumbers}
            onChange={setExcludedNumbers}
          />
        )}
        {source &&
          listPreviewNotes(source, selection).map(note => (
            <Notice key={note.message} {...note} />
          ))}
        {pdfSharing.error && (
          <Notice
            tone="error"
            message={describeSharingError(pdfSharing.error)}
          />
        )}
      </View>
      <PreviewContent
        {...sourceState}
        selection={selection}
        onSelectAll={() => setExcludedNumbers([])}
      />
      <SheetPresence>
        {isEmailSheetOpen && (
          <EmailSheet
            sourceState={sourceState}
            selection={selection}
            sendEmail={sendEmail}
            onClose={() => setIsEmailSheetOpen(false)}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: spacing.page, paddingVertical: 12 },
  download: { flexGrow: 1, flexShrink: 1 },
  email: { flexGrow: 3, alignSelf: 'stretch' },
});
