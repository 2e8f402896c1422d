import type { IconName } from '../../components';
import { i18n } from '../../i18n';
import type {
  EmailLog,
  TicketStatus,
  TicketSummary,
} from '../../services/api/types';
import type { Tone } from '../../theme';
import { formatTicketStatus } from '../../utils/travelLabels';

type InactiveStatus = Exclude<TicketStatus, 'issued'>;
type EmailStatus = NonNullable<TicketSummary['email_status']>;

export interface BadgeContent {
  label: string;
  tone: Tone;
  icon?: IconName;
}

const INACTIVE_STATUS_TONES: Record<InactiveStatus, Tone> = {
  void: 'error',
  refunded: 'warning',
  exchanged: 'neutral',
};

const EMAIL_STATUS_STYLES: Record<EmailStatus, Omit<BadgeContent, 'label'>> = {
  sent: { tone: 'primary', icon: 'check' },
  partly_sent: { tone: 'neutral', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/** `isPartial` is true for a booking that still has an issued ticket. */
export function getStatusBadge(
  status: InactiveStatus,
  isPartial: boolean,
): BadgeContent {
  return isPartial
    ? { label: i18n.t(`tickets.badges.partly.${status}`), tone: 'warning' }
    : {
        label: formatTicketStatus(status),
        tone: INACTIVE_STATUS_TONES[status],
      };
}

export function getEmailBadge(status: EmailStatus): BadgeContent {
  return {
    label: i18n.t(`tickets.badges.${status}`),
    ...EMAIL_STATUS_STYLES[status],
  };
}

const DELIVERY_STYLES: Record<
  EmailLog['status'],
  Omit<BadgeContent, 'label'>
> = {
  queued: { tone: 'neutral', icon: 'clock-outline' },
  sent: EMAIL_STATUS_STYLES.sent,
  failed: EMAIL_STATUS_STYLES.failed,
};

/** The badge of one email, whereas `getEmailBadge` sums up those of a ticket or booking. */
export function getDeliveryBadge(status: EmailLog['status']): BadgeContent {
  return {
    label: i18n.t(`email.statuses.${status}`),
    ...DELIVERY_STYLES[status],
  };
}
