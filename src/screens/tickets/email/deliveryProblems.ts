import moment from 'moment';

import { StaleSourceError } from '../../../hooks/useSourceCheck';
import { i18n } from '../../../i18n';
import { describeError } from '../../../services/api/describeError';
import { hasErrorCode, isFieldRejected } from '../../../services/api/errors';
import type { EmailLog } from '../../../services/api/types';
import { PdfCreationError } from '../../../services/device/temporaryPdfs';

const SECONDS_PER_MINUTE = 60;

export interface DeliveryProblem {
  title: string;
  message: string;
  tone: 'error' | 'warning';
}

function describeFailure(message: string): DeliveryProblem {
  return { title: i18n.t('email.failedTitle'), message, tone: 'error' };
}

/** Describes an email that the server accepted and could not send. */
export function describeMailFailure(
  reason: EmailLog['error'],
): DeliveryProblem {
  return describeFailure(
    i18n.t(reason ? `email.failures.${reason}` : 'errors.unexpected'),
  );
}

/** Describes the `error` with which a submission has just been rejected. */
export function describeSubmissionError(error: unknown): DeliveryProblem {
  if (error instanceof PdfCreationError) {
    return describeFailure(i18n.t('preview.pdfFailed'));
  }
  if (error instanceof StaleSourceError) {
    return describeFailure(i18n.t('email.ticketChanged'));
  }
  if (hasErrorCode(error, 'email_limit_reached') && error.retryAfterSeconds) {
    // Rounded up to the minute, so that an email at the time shown is admitted.
    const time = moment()
      .add(error.retryAfterSeconds + SECONDS_PER_MINUTE - 1, 'seconds')
      .format('h:mm a');
    return {
      title: i18n.t('email.limit.title'),
      message: i18n.t('email.limit.message', { time }),
      tone: 'warning',
    };
  }
  if (hasErrorCode(error, 'timeout', 'unreachable')) {
    return {
      title: i18n.t('email.unconfirmedTitle'),
      message: i18n.t('email.unconfirmed'),
      tone: 'error',
    };
  }
  if (isFieldRejected(error, 'recipient')) {
    return describeFailure(i18n.t('email.recipientRejected'));
  }
  if (hasErrorCode(error, 'too_large')) {
    return describeFailure(i18n.t('email.tooLarge'));
  }
  return describeFailure(describeError(error));
}
