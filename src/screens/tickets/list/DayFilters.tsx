import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useMe } from '../../../hooks/useMe';
import { formatAgencyDate } from '../../../utils/agencyTimes';
import { spellOut } from '../../../utils/spokenText';
import type { DayList } from './useDayList';

interface DayFiltersProps {
  dayList: DayList;
  onOpenPccs: () => void;
  onOpenCalendar: () => void;
}

export function DayFilters({
  dayList,
  onOpenPccs,
  onOpenCalendar,
}: DayFiltersProps) {
  const { t } = useTranslation();
  const { today } = useMe();
  const isOnline = useIsOnline();
  const { pcc, isNotEmailedOnly } = dayList;
  const date = dayList.isToday
    ? t('tickets.date.today')
    : formatAgencyDate(dayList.date, today);
  return (
    <ChipRow>
      <Chip
        dropdown
        icon="office-building-outline"
        label={pcc ?? t('tickets.pcc.choose')}
        accessibilityLabel={
          pcc ? t('tickets.pcc.chip', { pcc: spellOut(pcc) }) : undefined
        }
        disabled={!isOnline}
        onPress={onOpenPccs}
      />
      <Chip
        dropdown
        icon="calendar-blank-outline"
        label={date}
        accessibilityLabel={t('tickets.date.chip', { date })}
        disabled={!isOnline}
        onPress={onOpenCalendar}
      />
      {pcc !== null && (
        <Chip
          label={t('tickets.notEmailed')}
          selected={isNotEmailedOnly}
          disabled={!isOnline}
          onPress={() => dayList.setIsNotEmailedOnly(!isNotEmailedOnly)}
        />
      )}
    </ChipRow>
  );
}
