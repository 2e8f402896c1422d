import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatList } from '../../../utils/travelLabels';

export function SentConfirmation({ recipients }: { recipients: string[] }) {
  const { t } = useTranslation();
  const title = t('email.sent.title', { count: recipients.length });
  useAnnouncement(title);
  return (
    <EmptyState
      icon="email-check-outline"
      tone="success"
      title={title}
      message={t('email.sent.message', {
        recipients: formatList([...new Set(recipients)]),
      })}
    />
  );
}
