import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Text } from '../../../components';
import { calculateMarkup, formatMarkupLabel } from '../../../documents';
import { useMe } from '../../../hooks/useMe';
import { radius, useAppTheme } from '../../../theme';
import { parseMarkup, validateMarkup } from '../../../utils/markupRules';
import { formatMoney } from '../../../utils/money';
import type { FormProps } from './fields';

const EXAMPLE_TOTAL = '5000';
const UNKNOWN_AMOUNT = '–';

interface LineProps {
  label: string;
  /** Null while the typed fee is invalid. */
  amount: Big.BigSource | null;
  isTotal?: boolean;
}

function Line({ label, amount, isTotal = false }: LineProps) {
  const { currency } = useMe().agency;
  const variant = isTotal ? 'title' : 'body';
  return (
    <View accessible style={styles.line}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text tabular variant={variant}>
        {amount === null ? UNKNOWN_AMOUNT : formatMoney(amount, currency)}
      </Text>
    </View>
  );
}

/** Prices an example ticket with the fee and codes as they are typed. */
export function FeeExample({ form: { control } }: FormProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { currency } = useMe().agency;
  const [type, typedValue, toggles, texts] = useWatch({
    control,
    name: ['markup_type', 'markup_value', 'toggles', 'texts'],
  });
  const unit = { type, currency };
  const fee =
    validateMarkup(typedValue, unit) === true
      ? calculateMarkup(EXAMPLE_TOTAL, {
          markup_type: type,
          markup_value: parseMarkup(typedValue, unit) ?? '0',
        })
      : null;

  return (
    <View style={[styles.example, { backgroundColor: colors.background }]}>
      <Text variant="caption" color="secondaryText">
        {t('controlPanel.fee.example')}
      </Text>
      <Line label={t('controlPanel.fee.ticketTotal')} amount={EXAMPLE_TOTAL} />
      <Line label={formatMarkupLabel({ toggles, texts })} amount={fee} />
      <Divider />
      <Line
        isTotal
        label={t('controlPanel.fee.travellerTotal')}
        amount={fee && new Big(EXAMPLE_TOTAL).plus(fee)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  example: { gap: 8, padding: 14, borderRadius: radius.control },
  line: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
});
