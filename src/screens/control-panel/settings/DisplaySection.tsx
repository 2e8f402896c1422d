import { memo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldCard,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
} from '../../../components';
import type { ClassDisplay, Toggles } from '../../../services/api/types';
import { formatTravelClass } from '../../../utils/travelLabels';
import { type FormProps, ToggleRow } from './fields';

const CLASS_DISPLAYS: ClassDisplay[] = ['rbd', 'cabin', 'both'];
const EXAMPLE_CLASS = { cabin: 'Economy', rbd: 'S' };

function ToggleGroup({
  form,
  names,
}: FormProps & { names: (keyof Toggles)[] }) {
  return (
    <RowGroup>
      {names.map(name => (
        <ToggleRow key={name} form={form} name={name} />
      ))}
    </RowGroup>
  );
}

function PriceNote({ form: { control } }: FormProps) {
  const { t } = useTranslation();
  const isFareShown = useWatch({ control, name: 'toggles.show_fare' });
  return (
    <Text variant="caption" color="secondaryText">
      {t(
        isFareShown ? 'controlPanel.priceNote' : 'controlPanel.fareHiddenNote',
      )}
    </Text>
  );
}

function ClassDisplayField({ form: { control } }: FormProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'class_display' });
  const title = t('controlPanel.classDisplay.title');
  const travelClass = formatTravelClass(EXAMPLE_CLASS, field.value) ?? '';
  return (
    <Section
      title={title}
      subtitle={t('controlPanel.classDisplay.example', { travelClass })}
    >
      <FieldCard>
        <SegmentedControl
          label={title}
          options={CLASS_DISPLAYS.map(value => ({
            value,
            label: t(`controlPanel.classDisplay.options.${value}`),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldCard>
    </Section>
  );
}

export const DisplaySection = memo(({ form }: FormProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('controlPanel.groups.price')}>
        <ToggleGroup
          form={form}
          names={['show_fare', 'show_tax', 'show_gst', 'show_ob_fees']}
        />
        <PriceNote form={form} />
      </Section>
      <Section title={t('controlPanel.groups.journey')}>
        <ToggleGroup
          form={form}
          names={['show_baggage', 'show_seats', 'show_meals', 'show_co2']}
        />
      </Section>
      <ClassDisplayField form={form} />
      <Section title={t('controlPanel.groups.conditions')}>
        <ToggleGroup
          form={form}
          names={['show_fare_rules', 'show_endorsement']}
        />
      </Section>
      <Section title={t('controlPanel.groups.passenger')}>
        <ToggleGroup
          form={form}
          names={['show_barcode', 'show_passenger_contact']}
        />
      </Section>
    </>
  );
});
