import { useTranslation } from 'react-i18next';

import { type IconName, Row, RowGroup, Section } from '../../../components';
import type { Ticket } from '../../../services/api/types';
import { formatCo2 } from '../../../utils/travelLabels';

export function ConditionsSection({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const conditions: { icon: IconName; title: string; text: string | null }[] = [
    {
      icon: 'stamper',
      title: t('documents.labels.endorsement'),
      text: ticket.endorsement,
    },
    {
      icon: 'text-box-outline',
      title: t('documents.labels.fareRules'),
      text: ticket.fare_rules,
    },
    {
      icon: 'tag-outline',
      title: t('documents.labels.tourCode'),
      text: ticket.tour_code,
    },
    {
      icon: 'leaf',
      title: t('documents.labels.co2'),
      text: ticket.co2_kg === null ? null : formatCo2(ticket.co2_kg),
    },
  ];
  const rows = conditions.flatMap(({ icon, title, text }) =>
    text ? <Row key={icon} icon={icon} title={title} subtitle={text} /> : [],
  );
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('ticketDetail.conditions.title')}>
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
