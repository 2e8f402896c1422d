import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldCard,
  FormScreen,
  Section,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useSaveSubAgency } from '../../../hooks/useSubAgencies';
import { useRejectedEmail, useSubmit } from '../../../hooks/useSubmit';
import { useIsUploading } from '../../../hooks/useUploads';
import type { RootScreenProps } from '../../../navigation/types';
import type { SubAgencyUpdate } from '../../../services/api/types';
import { normalizeLine } from '../../../utils/fieldRules';
import { ImageField } from '../images/ImageField';
import { DeleteSubAgencyButton } from './DeleteSubAgencyButton';
import { SubAgencyFields } from './SubAgencyFields';

const EMPTY_VALUES: SubAgencyUpdate = {
  name: '',
  address1: '',
  address2: '',
  phone: '',
  email: '',
  logo_url: null,
};

function normalizeValues(values: SubAgencyUpdate): SubAgencyUpdate {
  return {
    name: normalizeLine(values.name),
    address1: normalizeLine(values.address1),
    address2: normalizeLine(values.address2),
    phone: normalizeLine(values.phone),
    email: normalizeLine(values.email),
    logo_url: values.logo_url,
  };
}

export function SubAgencyScreen({ route }: RootScreenProps<'SubAgency'>) {
  const { t } = useTranslation();
  const { subAgency } = route.params;
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const showSnackbar = useSnackbar();
  const saveSubAgency = useSaveSubAgency(subAgency?.id);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm<SubAgencyUpdate>({
    defaultValues: subAgency ?? EMPTY_VALUES,
  });
  const formError = useRejectedEmail(form, saveSubAgency.error, 'email');
  const { isPending, isSuccess } = saveSubAgency;

  const submit = useSubmit(form, async values => {
    await saveSubAgency.mutateAsync(normalizeValues(values));
    showSnackbar(
      t(`controlPanel.subAgencies.${subAgency ? 'saved' : 'added'}`),
    );
  });

  return (
    <FormScreen
      title={t(`controlPanel.subAgencies.${subAgency ? 'edit' : 'add'}`)}
      isDirty={form.formState.isDirty}
      mutation={{ isPending, isSuccess: isSuccess || isDeleted }}
      error={formError}
      submitDisabled={isUploading}
      onSubmit={submit}
    >
      <Section
        title={t('controlPanel.subAgencies.details')}
        subtitle={t('controlPanel.subAgencies.detailsNote')}
      >
        <SubAgencyFields form={form} disabled={isPending} />
      </Section>
      <Section title={t('controlPanel.subAgencies.logo')}>
        <FieldCard>
          <ImageField control={form.control} name="logo_url" kind="logo" />
        </FieldCard>
      </Section>
      {subAgency && (
        <DeleteSubAgencyButton
          subAgency={subAgency}
          disabled={!isOnline || isPending}
          onDeleted={() => {
            setIsDeleted(true);
            showSnackbar(t('controlPanel.subAgencies.deleted'));
          }}
        />
      )}
    </FormScreen>
  );
}
