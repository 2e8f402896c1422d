import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  FieldCard,
  FormScreen,
  NewPasswordField,
  PageHeading,
  PasswordField,
  useSnackbar,
} from '../../components';
import { useChangePassword } from '../../hooks/useAuth';
import { useServerErrors, useSubmit } from '../../hooks/useSubmit';
import type { ChangePasswordRequest } from '../../services/api/types';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const changePassword = useChangePassword();
  const form = useForm<ChangePasswordRequest>({
    defaultValues: { current_password: '', new_password: '' },
  });
  const formError = useServerErrors(form, changePassword.error, {
    wrong_password: 'current_password',
    weak_password: 'new_password',
  });
  const submit = useSubmit(form, async values => {
    await changePassword.mutateAsync(values);
    showSnackbar(t('profile.password.changed'));
  });

  return (
    <FormScreen
      title={t('profile.password.title')}
      isDirty={form.formState.isDirty}
      mutation={changePassword}
      error={formError}
      submitLabel={t('profile.password.submit')}
      onSubmit={submit}
    >
      <PageHeading
        title={t('profile.password.heading')}
        subtitle={t('profile.password.subtitle')}
      />
      <FieldCard>
        <PasswordField
          control={form.control}
          name="current_password"
          label={t('profile.password.current')}
          rules={{ required: t('profile.password.currentRequired') }}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
        <NewPasswordField
          control={form.control}
          name="new_password"
          label={t('profile.password.new')}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </FieldCard>
    </FormScreen>
  );
}
