import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldCard,
  FormScreen,
  Notice,
  Section,
  SelectField,
  TextField,
  useSnackbar,
} from '../../../components';
import { useUpdateAgency } from '../../../hooks/useAgency';
import { useMe } from '../../../hooks/useMe';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  normalizeIdentifier,
  validateOptionalGstin,
  validateOptionalIataCode,
} from '../identifierRules';
import { listCurrencyOptions, listTimeZoneOptions } from './regionOptions';

export function AgencyDetailsScreen() {
  const { t } = useTranslation();
  const { agency } = useMe();
  const showSnackbar = useSnackbar();
  const updateAgency = useUpdateAgency();
  const form = useForm({
    resetOptions: { keepDirtyValues: true },
    values: {
      iata_code: agency.iata_code ?? '',
      gst_number: agency.gst_number ?? '',
      currency: agency.currency,
      time_zone: agency.time_zone,
    },
  });
  const { control } = form;
  const { field: currency } = useController({ control, name: 'currency' });
  const { field: timeZone } = useController({ control, name: 'time_zone' });
  const submit = useSubmit(form, async values => {
    await updateAgency.mutateAsync({
      ...values,
      iata_code: normalizeIdentifier(values.iata_code) || null,
      gst_number: normalizeIdentifier(values.gst_number) || null,
    });
    showSnackbar(t('agency.saved'));
  });

  return (
    <FormScreen
      title={t('agency.title')}
      isDirty={form.formState.isDirty}
      mutation={updateAgency}
      error={updateAgency.error}
      onSubmit={submit}
    >
      <Section
        title={t('agency.registration')}
        subtitle={t('agency.registrationSubtitle')}
      >
        <FieldCard>
          <TextField
            control={control}
            name="iata_code"
            label={t('agency.iataCode')}
            hint={t('agency.iataCodeHint')}
            rules={{ validate: validateOptionalIataCode }}
            inputMode="numeric"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('gst_number')}
          />
          <TextField
            control={control}
            name="gst_number"
            label={t('agency.gstin')}
            hint={t('agency.gstinHint')}
            rules={{ validate: validateOptionalGstin }}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
          />
        </FieldCard>
      </Section>
      <Section title={t('agency.region')}>
        <FieldCard>
          <SelectField
            label={t('agency.currency')}
            hint={t('agency.currencyHint')}
            options={listCurrencyOptions(agency.currency)}
            value={currency.value}
            onChange={currency.onChange}
          />
          {currency.value !== agency.currency && (
            <Notice tone="warning" message={t('agency.currencyChanged')} />
          )}
          <SelectField
            label={t('agency.timeZone')}
            hint={t('agency.timeZoneHint')}
            options={listTimeZoneOptions(agency.time_zone)}
            value={timeZone.value}
            onChange={timeZone.onChange}
          />
        </FieldCard>
      </Section>
    </FormScreen>
  );
}
