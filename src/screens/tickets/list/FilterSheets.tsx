import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { getPreviousDate } from '../../../utils/agencyTimes';
import { DateCalendar } from './DateCalendar';
import { PccChoices } from './PccChoices';
import type { DayList } from './useDayList';

interface FilterSheetProps {
  dayList: DayList;
  onClose: () => void;
}

export function PccSheet({ dayList, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  function choosePcc(pcc: string) {
    dayList.choosePcc(pcc);
    onClose();
  }
  return (
    <Sheet padded={false} title={t('tickets.pcc.sheetTitle')} onClose={onClose}>
      <PccChoices selectedPcc={dayList.pcc} onChoose={choosePcc} />
    </Sheet>
  );
}

export function CalendarSheet({ dayList, onClose }: FilterSheetProps) {
  const { t } = useTranslation();
  const { today } = useMe();
  function chooseDate(date: string) {
    dayList.chooseDate(date);
    onClose();
  }
  return (
    <Sheet
      padded={false}
      title={t('tickets.date.sheetTitle')}
      onClose={onClose}
      footer={
        <View style={styles.shortcuts}>
          <Button
            compact
            variant="tonal"
            label={t('tickets.date.yesterday')}
            onPress={() => chooseDate(getPreviousDate(today))}
            style={styles.shortcut}
          />
          <Button
            compact
            variant="tonal"
            label={t('tickets.date.today')}
            onPress={() => chooseDate(today)}
            style={styles.shortcut}
          />
        </View>
      }
    >
      <DateCalendar selectedDate={dayList.date} onChoose={chooseDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: 12 },
  shortcut: { flex: 1 },
});
