import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type IconName, SwitchRow, TextField } from '../../../components';
import type { InputProps } from '../../../components/Input';
import type { Toggles } from '../../../services/api/types';
import type { SettingsForm } from './useSettingsForm';
import { getMaxLength, type TextFieldName } from './validation';

/** `form` keeps its identity, so a memoized section renders once. */
export interface FormProps {
  form: SettingsForm;
}

const TOGGLE_ICONS: Record<keyof Toggles, IconName> = {
  show_fare: 'cash-multiple',
  show_tax: 'receipt-text-outline',
  show_gst: 'percent-outline',
  show_ob_fees: 'credit-card-outline',
  show_baggage: 'bag-suitcase-outline',
  show_seats: 'seat-outline',
  show_meals: 'silverware-fork-knife',
  show_co2: 'leaf',
  show_fare_rules: 'text-box-check-outline',
  show_endorsement: 'stamper',
  show_barcode: 'barcode',
  show_passenger_contact: 'email-outline',
  show_logo: 'shield-star-outline',
  show_header_banner: 'dock-top',
  show_footer_banner: 'dock-bottom',
  show_markup_codes: 'code-brackets',
  show_tour_code: 'tag-outline',
};

export function ToggleRow({ form, name }: FormProps & { name: keyof Toggles }) {
  const { t } = useTranslation();
  const { field } = useController({
    control: form.control,
    name: `toggles.${name}`,
  });
  return (
    <SwitchRow
      icon={TOGGLE_ICONS[name]}
      title={t(`controlPanel.toggles.${name}.title`)}
      subtitle={t(`controlPanel.toggles.${name}.subtitle`)}
      value={field.value}
      onValueChange={field.onChange}
    />
  );
}

interface SettingsTextFieldProps extends FormProps, Omit<InputProps, 'ref'> {
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

export function SettingsTextField({
  form,
  name,
  nextName,
  ...inputProps
}: SettingsTextFieldProps) {
  const { t } = useTranslation();
  const labels = t('controlPanel.fields', { returnObjects: true })[name];
  return (
    <TextField
      {...inputProps}
      {...labels}
      control={form.control}
      name={name}
      maxLength={getMaxLength(name)}
      returnKeyType={nextName && 'next'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
    />
  );
}
