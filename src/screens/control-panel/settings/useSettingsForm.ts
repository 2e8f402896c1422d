import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useMe } from '../../../hooks/useMe';
import { useSaveSettings, useSettings } from '../../../hooks/useSettings';
import type { AgencySettings } from '../../../services/api/types';
import {
  convertToFormValues,
  convertToSettings,
  type FormValues,
} from './formValues';
import { createResolver } from './validation';

export type SettingsForm = UseFormReturn<FormValues>;

interface SettingsFormState {
  form: SettingsForm;
  /** The newest saved version, which a form with changes may not be based on. */
  latestSettings: AgencySettings;
  isSaving: boolean;
  error: Error | null;
  /** The version that made the last save stale. */
  conflict: AgencySettings | null;
  /** Resolves with false on a conflict. While `conflict` is set, that version is overwritten. */
  saveValues: (values: FormValues) => Promise<boolean>;
  /** Replaces the form with `latestSettings`. */
  discardChanges: () => void;
  dismissConflict: () => void;
}

/** Keeps the form, the version that it is based on, and the server's settings consistent. */
export function useSettingsForm(
  initialSettings: AgencySettings,
): SettingsFormState {
  const { currency } = useMe().agency;
  const latestSettings = useSettings().data ?? initialSettings;
  const saveSettings = useSaveSettings();
  const [baseUpdatedAt, setBaseUpdatedAt] = useState(latestSettings.updated_at);
  const [conflict, setConflict] = useState<AgencySettings | null>(null);
  const form = useForm<FormValues>({
    defaultValues: convertToFormValues(latestSettings),
    resolver: createResolver(currency),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  const loadLatestSettings = useCallback(() => {
    form.reset(convertToFormValues(latestSettings));
    setBaseUpdatedAt(latestSettings.updated_at);
  }, [form, latestSettings]);

  const { isDirty } = form.formState;
  const shouldRefresh =
    !isDirty &&
    !saveSettings.isPending &&
    latestSettings.updated_at !== baseUpdatedAt;
  // A layout effect, so that no keystroke can arrive between the check and the reset.
  useLayoutEffect(() => {
    if (shouldRefresh) {
      loadLatestSettings();
    }
  }, [shouldRefresh, loadLatestSettings]);

  // The error of a failed save no longer applies once its changes are reverted.
  const { isError, reset: clearError } = saveSettings;
  useEffect(() => {
    if (isError && !isDirty) {
      clearError();
    }
  }, [isError, isDirty, clearError]);

  async function saveValues(values: FormValues): Promise<boolean> {
    const { status, settings } = await saveSettings.mutateAsync({
      ...convertToSettings(values, currency),
      updated_at: conflict ? conflict.updated_at : baseUpdatedAt,
    });
    if (status === 'conflict') {
      setConflict(settings);
      return false;
    }
    // Only the defaults change: text typed during the request remains an unsaved change.
    form.reset(values, { keepValues: true });
    setBaseUpdatedAt(settings.updated_at);
    setConflict(null);
    return true;
  }

  function dismissConflict(): void {
    setConflict(null);
    clearError();
  }

  return {
    form,
    latestSettings,
    isSaving: saveSettings.isPending,
    error: saveSettings.error,
    conflict,
    saveValues,
    discardChanges() {
      loadLatestSettings();
      dismissConflict();
    },
    dismissConflict,
  };
}
