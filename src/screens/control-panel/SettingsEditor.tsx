import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  PageHeading,
  Screen,
  SegmentedControl,
  useSnackbar,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useMe } from '../../hooks/useMe';
import { useRejectedEmail, useSubmit } from '../../hooks/useSubmit';
import { useIsUploading } from '../../hooks/useUploads';
import { isFieldRejected } from '../../services/api/errors';
import type { AgencySettings } from '../../services/api/types';
import { BrandingSection } from './settings/BrandingSection';
import { ConflictDialog } from './settings/ConflictDialog';
import { DisplaySection } from './settings/DisplaySection';
import { FeesSection } from './settings/FeesSection';
import { convertToSettings, type FormValues } from './settings/formValues';
import { describeLastSave } from './settings/lastSave';
import { LeaveGuard } from './settings/LeaveGuard';
import { SaveBar } from './settings/SaveBar';
import { useSections } from './settings/useSections';
import { useSettingsForm } from './settings/useSettingsForm';
import { findInvalidField, type SectionName } from './settings/validation';
import { SubAgencySection } from './sub-agencies/SubAgencySection';

const SECTION_NAMES: SectionName[] = [
  'display',
  'branding',
  'fees',
  'subAgencies',
];

export function SettingsEditor({ settings }: { settings: AgencySettings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { agency, today } = useMe();
  const isOnline = useIsOnline();
  const isUploading = useIsUploading();
  const showSnackbar = useSnackbar();
  const editor = useSettingsForm(settings);
  const { form, conflict, isSaving } = editor;
  const { isDirty } = form.formState;
  const { section, showSection, revealField } = useSections(form);
  const lastSave = describeLastSave(editor.latestSettings, today);

  function revealFirstError(errors: FieldErrors<FormValues>): void {
    const fieldName = findInvalidField(errors);
    if (fieldName) {
      revealField(fieldName);
    }
  }

  const saveForm = useSubmit(
    form,
    async values => {
      if (await editor.saveValues(values)) {
        showSnackbar(t('controlPanel.saved'));
      }
    },
    revealFirstError,
  );

  const formError = useRejectedEmail(form, editor.error, 'texts.email');
  const isEmailRejected = isFieldRejected(editor.error, 'texts.email');
  useEffect(() => {
    if (isEmailRejected) {
      revealField('texts.email');
    }
  }, [isEmailRejected, revealField]);

  const openSample = form.handleSubmit(
    values =>
      navigation.navigate('SamplePreview', {
        settings: convertToSettings(values, agency.currency),
        isUnsaved: isDirty,
      }),
    revealFirstError,
  );

  return (
    <Screen
      footer={
        (isDirty || isSaving) && (
          <SaveBar
            form={form}
            isSaving={isSaving}
            error={conflict ? null : formError}
            onSave={saveForm}
            onDiscard={editor.discardChanges}
          />
        )
      }
    >
      <PageHeading
        title={t('controlPanel.title')}
        subtitle={
          lastSave
            ? t('controlPanel.lastSave.summary', lastSave)
            : t('controlPanel.lastSave.never')
        }
        action={
          <Chip
            icon="eye-outline"
            label={t('controlPanel.sample.open')}
            disabled={!isOnline}
            onPress={openSample}
          />
        }
      />
      <SegmentedControl
        label={t('controlPanel.sectionLabel')}
        options={SECTION_NAMES.map(value => ({
          value,
          label: t(`controlPanel.sections.${value}`),
        }))}
        value={section}
        onChange={showSection}
      />
      {section === 'display' && <DisplaySection form={form} />}
      {section === 'branding' && <BrandingSection form={form} />}
      {section === 'fees' && <FeesSection form={form} />}
      {section === 'subAgencies' && <SubAgencySection />}
      <LeaveGuard
        isDirty={isDirty}
        canSave={isOnline && !isSaving && !isUploading}
        onSave={saveForm}
        onDiscard={editor.discardChanges}
      />
      {conflict && (
        <ConflictDialog
          conflict={conflict}
          isSaving={isSaving}
          error={editor.error}
          onOverwrite={saveForm}
          onLoad={() => {
            editor.discardChanges();
            showSnackbar(t('controlPanel.conflict.loaded'));
          }}
          onCancel={editor.dismissConflict}
        />
      )}
    </Screen>
  );
}
