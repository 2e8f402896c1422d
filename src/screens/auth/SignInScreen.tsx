import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmailField,
  ErrorNotice,
  Icon,
  Logo,
  Notice,
  PasswordField,
  Screen,
  Text,
} from '../../components';
import { useSignIn } from '../../hooks/useAuth';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSessionStatus } from '../../hooks/useSession';
import {
  useRejectedEmail,
  useServerErrors,
  useSubmit,
} from '../../hooks/useSubmit';
import type { AuthScreenProps } from '../../navigation/types';
import { MAX_PASSWORD_LENGTH, validateEmail } from '../../utils/fieldRules';
import { AuthActions, AuthCard } from './AuthLayout';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasExpired = useSessionStatus() === 'expired';
  const signIn = useSignIn();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const submit = useSubmit(form, ({ email, password }) =>
    signIn.mutateAsync({ email: email.trim(), password }),
  );
  const serverError = useRejectedEmail(form, signIn.error, 'email');
  const formError = useServerErrors(form, serverError, {
    invalid_credentials: 'password',
  });
  const getEmail = () => form.getValues('email').trim();

  return (
    <Screen hasHeader={false}>
      <View style={styles.main}>
        <View style={styles.brand}>
          <Logo size={72} />
          <Text role="heading" variant="display" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text centered color="secondaryText" style={styles.tagline}>
            {t('auth.signIn.tagline')}
          </Text>
        </View>
        <AuthCard>
          {hasExpired && signIn.isIdle && (
            <Notice
              icon="clock-outline"
              title={t('auth.signIn.signedOutTitle')}
              message={t('auth.signIn.signedOutMessage')}
            />
          )}
          <EmailField
            control={form.control}
            name="email"
            label={t('auth.email')}
            rules={{ validate: validateEmail }}
            autoComplete="username"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.signIn.password')}
            rules={{ required: t('auth.signIn.passwordRequired') }}
            maxLength={MAX_PASSWORD_LENGTH}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <ErrorNotice error={formError} />
          <AuthActions>
            <Button
              label={t('auth.signIn.submit')}
              busy={signIn.isPending}
              disabled={!isOnline}
              onPress={submit}
            />
            <Button
              variant="text"
              label={t('auth.signIn.forgotPassword')}
              onPress={() =>
                navigation.navigate('Reset', { email: getEmail() })
              }
            />
          </AuthActions>
        </AuthCard>
        <Button
          variant="text"
          icon="email-open-outline"
          label={t('auth.signIn.acceptInvitation')}
          style={styles.invitation}
          onPress={() =>
            navigation.navigate('SetPassword', {
              email: getEmail(),
              purpose: 'invitation',
            })
          }
        />
      </View>
      <View style={styles.privacy}>
        <Icon name="shield-lock-outline" size={14} />
        <Text
          variant="caption"
          color="secondaryText"
          style={styles.privacyText}
        >
          {t('auth.signIn.privacy')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', gap: 4, marginBottom: 24 },
  name: { marginTop: 10 },
  tagline: { fontSize: 15 },
  invitation: { alignSelf: 'center', marginTop: 12 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  privacyText: { flexShrink: 1 },
});
