import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmailField,
  ErrorNotice,
  NewPasswordField,
  Screen,
  Text,
  TextField,
  useSnackbar,
} from '../../components';
import { useSetPassword } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useConnectivity';
import {
  useRejectedEmail,
  useServerErrors,
  useSubmit,
} from '../../hooks/useSubmit';
import type { AuthScreenProps } from '../../navigation/types';
import { validateEmail } from '../../utils/fieldRules';
import { AuthActions, AuthCard, AuthIntro } from './AuthLayout';

const CODE_LENGTH = 8;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Completes a password reset or an invitation, and signs the user in. */
export function SetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'SetPassword'>) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const setPassword = useSetPassword();
  const form = useForm({
    defaultValues: { email: route.params.email, code: '', password: '' },
  });
  const submit = useSubmit(form, async ({ email, code, password }) => {
    await setPassword.mutateAsync({
      email: email.trim(),
      code: extractDigits(code),
      password,
    });
    showSnackbar(t(`auth.setPassword.${purpose}.done`));
  });
  const serverError = useRejectedEmail(form, setPassword.error, 'email');
  const formError = useServerErrors(form, serverError, {
    invalid_code: 'code',
    weak_password: 'password',
  });

  return (
    <Screen title={t(`auth.setPassword.${purpose}.title`)}>
      <AuthIntro
        icon={purpose === 'reset' ? 'key-outline' : 'hand-wave-outline'}
        heading={t(`auth.setPassword.${purpose}.heading`)}
        message={t(`auth.setPassword.${purpose}.message`)}
      />
      <AuthCard>
        <EmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          rules={{ validate: validateEmail }}
          autoComplete="username"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('code')}
        />
        <TextField
          control={form.control}
          name="code"
          label={t('auth.setPassword.code')}
          hint={t('auth.setPassword.codeHint', { length: CODE_LENGTH })}
          rules={{
            validate: code =>
              extractDigits(code).length === CODE_LENGTH ||
              t('auth.setPassword.codeInvalid', { length: CODE_LENGTH }),
          }}
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t('auth.setPassword.password')}
          returnKeyType="go"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={formError} />
        <AuthActions>
          <Button
            label={t(`auth.setPassword.${purpose}.submit`)}
            busy={setPassword.isPending}
            disabled={!isOnline}
            onPress={submit}
          />
          {purpose === 'reset' ? (
            <Button
              variant="text"
              label={t('auth.setPassword.requestNewCode')}
              onPress={() =>
                navigation.replace('Reset', { email: form.getValues('email') })
              }
            />
          ) : (
            <Text
              centered
              variant="caption"
              color="secondaryText"
              style={styles.note}
            >
              {t('auth.setPassword.invitationExpiry')}
            </Text>
          )}
        </AuthActions>
      </AuthCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: 8 },
});
