import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import {
  buildDocuments,
  type DocumentSelection,
  type DocumentSource,
} from '../../../documents';
import {
  StaleSourceError,
  useSourceCheck,
} from '../../../hooks/useSourceCheck';
import { i18n } from '../../../i18n';
import { describeError } from '../../../services/api/describeError';
import { ApiError } from '../../../services/api/errors';
import { useDeviceServices } from '../../../services/device';
import {
  PdfCreationError,
  runWithPdfs,
} from '../../../services/device/temporaryPdfs';

interface ShareRequest {
  source: DocumentSource;
  selection: DocumentSelection;
}

interface PdfSharing {
  /** Prints the documents and opens the share sheet. Ignores calls in the meantime. */
  sharePdfs: (request: ShareRequest) => void;
  isPending: boolean;
  error: Error | null;
}

export function describeSharingError(error: Error): string {
  if (error instanceof PdfCreationError) {
    return i18n.t('preview.pdfFailed');
  }
  if (error instanceof StaleSourceError) {
    return i18n.t('preview.ticketChanged');
  }
  return error instanceof ApiError
    ? describeError(error)
    : i18n.t('common.shareFailed');
}

export function usePdfSharing(): PdfSharing {
  const navigation = useNavigation();
  const { pdfCreator, sharing } = useDeviceServices();
  const checkSource = useSourceCheck();
  // `isPending` renders later than a second press can arrive.
  const isSharing = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ source, selection }: ShareRequest) =>
      runWithPdfs(pdfCreator, buildDocuments(source, selection), async pdfs => {
        // Printing takes seconds, in which a ticket can be voided.
        await checkSource(source);
        if (navigation.isFocused()) {
          await sharing.sharePdfs(pdfs);
        }
      }),
    onSettled: () => {
      isSharing.current = false;
    },
  });

  function sharePdfs(request: ShareRequest) {
    if (!isSharing.current) {
      isSharing.current = true;
      mutate(request);
    }
  }

  return { sharePdfs, isPending, error };
}
