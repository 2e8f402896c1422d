import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FieldCard,
  MarkupField,
  Section,
  SegmentedControl,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import {
  formatMarkup,
  getMaxMarkup,
  type MarkupUnit,
} from '../../../utils/markupRules';
import { FeeExample } from './FeeExample';
import { type FormProps, SettingsTextField, ToggleRow } from './fields';

const MARKUP_TYPES: MarkupUnit['type'][] = ['fixed', 'percent'];
const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

function FeeFields({ form: { control, trigger } }: FormProps) {
  const { t } = useTranslation();
  const { currency } = useMe().agency;
  const { field: markupType } = useController({ control, name: 'markup_type' });
  const unit = { type: markupType.value, currency };
  const maximum = formatMarkup(String(getMaxMarkup(unit)), unit);
  return (
    <>
      <SegmentedControl
        label={t('controlPanel.fee.typeLabel')}
        options={MARKUP_TYPES.map(value => ({
          value,
          label: t(`controlPanel.fee.types.${value}`),
        }))}
        value={unit.type}
        onChange={type => {
          markupType.onChange(type);
          trigger('markup_value');
        }}
      />
      <MarkupField
        control={control}
        name="markup_value"
        unit={unit}
        label={t(`controlPanel.fee.labels.${unit.type}`)}
        hint={t('controlPanel.fee.hint', { maximum })}
        placeholder="0"
      />
    </>
  );
}

export const FeesSection = memo(({ form }: FormProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Section
        title={t('controlPanel.fee.title')}
        subtitle={t('controlPanel.fee.subtitle')}
      >
        <FieldCard>
          <FeeFields form={form} />
          <FeeExample form={form} />
        </FieldCard>
        <FieldCard header={<ToggleRow form={form} name="show_markup_codes" />}>
          <View style={styles.codes}>
            <View style={styles.code}>
              <SettingsTextField
                {...CODE_INPUT_PROPS}
                form={form}
                name="texts.markup_prefix"
                nextName="texts.markup_suffix"
              />
            </View>
            <View style={styles.code}>
              <SettingsTextField
                {...CODE_INPUT_PROPS}
                form={form}
                name="texts.markup_suffix"
              />
            </View>
          </View>
        </FieldCard>
      </Section>
      <Section title={t('controlPanel.groups.tourCode')}>
        <FieldCard header={<ToggleRow form={form} name="show_tour_code" />}>
          <SettingsTextField
            {...CODE_INPUT_PROPS}
            form={form}
            name="tour_code"
          />
        </FieldCard>
      </Section>
      <Section title={t('controlPanel.groups.gst')}>
        <FieldCard>
          <SettingsTextField
            form={form}
            name="texts.gst_label"
            autoCorrect={false}
          />
        </FieldCard>
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  codes: { flexDirection: 'row', gap: 12 },
  code: { flex: 1 },
});
