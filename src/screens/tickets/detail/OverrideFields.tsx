import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkupField, Notice, SwitchRow, TextField } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import type {
  Passenger,
  SettingsValues,
  Ticket,
} from '../../../services/api/types';
import { spacing } from '../../../theme';
import { MAX_TEXT_LENGTH } from '../../../utils/fieldRules';
import { describeSharedFare, formatFeeHint } from './overrideHints';

export interface OverrideValues {
  isFareHidden: boolean;
  /** As typed. Empty stands for the agency's fee. */
  fee: string;
  note: string;
}

interface OverrideFieldsProps {
  control: Control<OverrideValues>;
  settings: SettingsValues;
  ticket: Ticket | undefined;
  passenger: Passenger | undefined;
}

export function OverrideFields({
  control,
  settings,
  ticket,
  passenger,
}: OverrideFieldsProps) {
  const { t } = useTranslation();
  const { agency } = useMe();
  const { field: isFareHidden } = useController({
    control,
    name: 'isFareHidden',
  });
  const typedFee = useWatch({ control, name: 'fee' });
  const fare = passenger?.fare ?? ticket?.fare;
  const sharedFareNote =
    ticket && passenger && describeSharedFare(ticket, passenger);
  const unit = fare && { type: settings.markup_type, currency: fare.currency };

  return (
    <>
      {sharedFareNote && <Notice message={sharedFareNote} />}
      <View style={styles.switchRow}>
        <SwitchRow
          icon="eye-off-outline"
          title={t('ticketDetail.override.hideFare')}
          subtitle={t('ticketDetail.override.hideFareHint')}
          value={isFareHidden.value}
          onValueChange={isFareHidden.onChange}
        />
      </View>
      <MarkupField
        control={control}
        name="fee"
        label={t('ticketDetail.override.fee')}
        hint={fare && formatFeeHint(typedFee, fare, settings, agency.currency)}
        unit={unit}
      />
      <TextField
        control={control}
        name="note"
        label={t('ticketDetail.override.note')}
        hint={t('ticketDetail.override.noteHint')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.cardPadding, marginVertical: -6 },
});
