import { useEffect } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ChoiceRow,
  FieldCard,
  FieldError,
  RowGroup,
  Section,
  SelectField,
  SwitchRow,
  useSnackbar,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import {
  buildAssignment,
  isRestricted,
  listVisiblePccs,
  type MemberFormValues,
} from './memberForm';

export function PccAccessSection({
  form,
}: {
  form: UseFormReturn<MemberFormValues>;
}) {
  const { t } = useTranslation();
  const { pccs } = useMe();
  const showSnackbar = useSnackbar();
  const { control } = form;
  const values = form.watch();
  const visiblePccs = listVisiblePccs(values, pccs);
  const { field: hasAllPccs } = useController({ control, name: 'hasAllPccs' });
  const { field: defaultPcc } = useController({ control, name: 'defaultPcc' });
  const { field: chosenCodes, fieldState } = useController({
    control,
    name: 'chosenPccCodes',
    rules: {
      validate: (_codes, allValues) =>
        !isRestricted(allValues) ||
        listVisiblePccs(allValues, pccs).length > 0 ||
        t('team.fields.pccsRequired'),
    },
  });

  const { submitCount } = form.formState;

  // Unlike a text field, the rows take no focus, so their error can be out of view.
  useEffect(() => {
    if (form.getFieldState('chosenPccCodes').invalid) {
      showSnackbar(t('team.fields.pccsRequiredSummary'));
    }
  }, [submitCount, form, showSnackbar, t]);

  function toggleCode(code: string) {
    const codes = chosenCodes.value;
    // Sorted like the saved codes, so that undoing a toggle leaves the form unchanged.
    chosenCodes.onChange(
      codes.includes(code)
        ? codes.filter(other => other !== code)
        : [...codes, code].sort(),
    );
  }

  return (
    <Section
      title={t('team.fields.pccAccess')}
      subtitle={t('team.fields.pccAccessSubtitle')}
    >
      {isRestricted(values) && fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
      <RowGroup inset={false}>
        <SwitchRow
          title={t('team.fields.allPccs')}
          subtitle={t(`team.fields.allPccsHints.${values.role}`)}
          value={!isRestricted(values)}
          disabled={values.role === 'admin'}
          onValueChange={hasAllPccs.onChange}
        />
        {isRestricted(values) &&
          pccs.map(pcc => (
            <ChoiceRow
              key={pcc.id}
              role="checkbox"
              title={pcc.code}
              subtitle={pcc.label}
              selected={visiblePccs.includes(pcc)}
              onPress={() => toggleCode(pcc.code)}
            />
          ))}
      </RowGroup>
      <FieldCard>
        <SelectField
          label={t('profile.defaultPcc')}
          hint={t('team.fields.defaultPccHint')}
          options={[
            { value: null, label: t('profile.notSet') },
            ...visiblePccs.map(({ code, label }) => ({
              value: code,
              label: code,
              description: label,
            })),
          ]}
          value={buildAssignment(values, pccs).default_pcc}
          onChange={defaultPcc.onChange}
        />
      </FieldCard>
    </Section>
  );
}
