import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { TicketDocument } from '../../../documents';
import { useApiClient } from '../../../hooks/useSession';
import { useTicketInvalidation } from '../../../hooks/useTickets';
import { i18n } from '../../../i18n';
import { describeError } from '../../../services/api/describeError';
import { ApiError, hasErrorCode } from '../../../services/api/errors';
import { fetchTicket } from '../../../services/api/tickets';
import { useDeviceServices } from '../../../services/device';
import {
  PdfCreationError,
  runWithPdfs,
} from '../../../services/device/temporaryPdfs';
import { listIssuedPassengers } from '../../../utils/passengerFlights';

export function describeSharingError(error: Error): string {
  if (error instanceof PdfCreationError) {
    return i18n.t('preview.pdfFailed');
  }
  if (hasErrorCode(error, 'ticket_not_issued')) {
    return i18n.t('preview.ticketChanged');
  }
  return error instanceof ApiError
    ? describeError(error)
    : i18n.t('ticketDetail.shareFailed');
}

/** Prints documents of the booking `ticketId`, and opens the share sheet with their PDFs. */
export function usePdfSharing(
  ticketId: string,
): UseMutationResult<void, Error, TicketDocument[]> {
  const client = useApiClient();
  const navigation = useNavigation();
  const { pdfCreator, sharing } = useDeviceServices();
  const invalidateTickets = useTicketInvalidation();

  // Printing takes seconds, in which a ticket can be voided.
  async function requireIssuedTickets(documents: TicketDocument[]) {
    const issuedNumbers = listIssuedPassengers(
      await fetchTicket(client, ticketId),
    ).map(passenger => passenger.ticket_number);
    const printedNumbers = documents.flatMap(
      ({ ticketNumbers }) => ticketNumbers,
    );
    if (printedNumbers.some(number => !issuedNumbers.includes(number))) {
      invalidateTickets();
      throw new ApiError(
        'ticket_not_issued',
        `a printed ticket of booking ${ticketId} is no longer issued`,
      );
    }
  }

  return useMutation({
    mutationFn: documents =>
      runWithPdfs(pdfCreator, documents, async pdfs => {
        await requireIssuedTickets(documents);
        if (navigation.isFocused()) {
          await sharing.sharePdfs(pdfs);
        }
      }),
  });
}
