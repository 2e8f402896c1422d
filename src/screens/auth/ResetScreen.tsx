import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, EmailField, ErrorNotice, Screen } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRequestReset } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useRejectedEmail, useSubmit } from '../../hooks/useSubmit';
import type { AuthScreenProps } from '../../navigation/types';
import { validateEmail } from '../../utils/fieldRules';
import { AuthActions, AuthCard, AuthIntro } from './AuthLayout';

export function ResetScreen({ navigation, route }: AuthScreenProps<'Reset'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resetRequest = useRequestReset();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submit = useSubmit(form, ({ email }) =>
    resetRequest.mutateAsync({ email: email.trim() }),
  );
  const formError = useRejectedEmail(form, resetRequest.error, 'email');
  const confirmation = resetRequest.isSuccess
    ? t('auth.reset.sentMessage', { email: resetRequest.variables.email })
    : undefined;
  useAnnouncement(confirmation);

  function openSetPassword() {
    const email = form.getValues('email').trim();
    navigation.replace('SetPassword', { email, purpose: 'reset' });
  }

  if (confirmation) {
    return (
      <Screen title={t('auth.reset.title')}>
        <AuthIntro
          icon="email-check-outline"
          tone="success"
          heading={t('auth.reset.sentHeading')}
          message={confirmation}
        />
        <AuthCard>
          <AuthActions>
            <Button
              label={t('auth.reset.enterCode')}
              onPress={openSetPassword}
            />
            <Button
              variant="text"
              label={t('auth.reset.sendAgain')}
              onPress={resetRequest.reset}
            />
          </AuthActions>
        </AuthCard>
      </Screen>
    );
  }
  return (
    <Screen title={t('auth.reset.title')}>
      <AuthIntro
        icon="lock-reset"
        heading={t('auth.reset.heading')}
        message={t('auth.reset.message')}
      />
      <AuthCard>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          rules={{ validate: validateEmail }}
          autoComplete="username"
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={formError} />
        <AuthActions>
          <Button
            label={t('auth.reset.submit')}
            busy={resetRequest.isPending}
            disabled={!isOnline}
            onPress={submit}
          />
          <Button
            variant="text"
            label={t('auth.reset.haveCode')}
            onPress={openSetPassword}
          />
        </AuthActions>
      </AuthCard>
    </Screen>
  );
}
