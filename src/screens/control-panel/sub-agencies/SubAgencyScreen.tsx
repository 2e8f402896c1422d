import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorNotice,
  Screen,
  Section,
  UnsavedChangesGuard,
  useSnackbar,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useSaveSubAgency } from '../../../hooks/useSubAgencies';
import { useSubmit } from '../../../hooks/useSubmit';
import { useIsUploading } from '../../../hooks/useUploads';
import type { RootScreenProps } from '../../../navigation/types';
import { isFieldRejected } from '../../../services/api/errors';
import type { SubAgencyUpdate } from '../../../services/api/types';
import { normalizeLine } from '../../../utils/fieldRules';
import { FieldCard } from '../FieldCard';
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

export function SubAgencyScreen({
  navigation,
  route,
}: RootScreenProps<'SubAgency'>) {
  const { t } = useTranslation();
  const { subAgency } = route.params;
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const showSnackbar = useSnackbar();
  const saveSubAgency = useSaveSubAgency(subAgency?.id);
  const [outcome, setOutcome] = useState<'added' | 'saved' | 'deleted'>();
  const form = useForm<SubAgencyUpdate>({
    defaultValues: subAgency ?? EMPTY_VALUES,
  });
  const { isDirty } = form.formState;
  const isEmailRejected = isFieldRejected(saveSubAgency.error, 'email');

  const submit = useSubmit(form, async values => {
    await saveSubAgency.mutateAsync(normalizeValues(values));
    setOutcome(subAgency ? 'saved' : 'added');
  });

  useEffect(() => {
    if (isEmailRejected) {
      const message = t('common.emailInvalid');
      form.setError('email', { message }, { shouldFocus: true });
    }
  }, [isEmailRejected, form, t]);

  // Leaves after the render that has switched the guard off.
  useEffect(() => {
    if (outcome) {
      showSnackbar(t(`controlPanel.subAgencies.${outcome}`));
      navigation.goBack();
    }
  }, [outcome, navigation, showSnackbar, t]);

  return (
    <Screen
      title={t(`controlPanel.subAgencies.${subAgency ? 'edit' : 'add'}`)}
      footer={
        <View style={styles.footer}>
          <ErrorNotice error={isEmailRejected ? null : saveSubAgency.error} />
          <Button
            label={t('common.save')}
            busy={saveSubAgency.isPending}
            disabled={!isOnline || isUploading}
            onPress={submit}
          />
        </View>
      }
    >
      <UnsavedChangesGuard when={isDirty && !outcome} />
      <Section
        title={t('controlPanel.subAgencies.details')}
        subtitle={t('controlPanel.subAgencies.detailsNote')}
      >
        <SubAgencyFields form={form} disabled={saveSubAgency.isPending} />
      </Section>
      <Section title={t('controlPanel.subAgencies.logo')}>
        <FieldCard>
          <ImageField control={form.control} name="logo_url" kind="logo" />
        </FieldCard>
      </Section>
      {subAgency && (
        <DeleteSubAgencyButton
          subAgency={subAgency}
          disabled={!isOnline || saveSubAgency.isPending}
          onDeleted={() => setOutcome('deleted')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: 12 },
});
