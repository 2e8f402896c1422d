import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ErrorNotice,
  PageHeading,
  Screen,
  SegmentedControl,
  TextField,
  UnsavedChangesGuard,
  useSnackbar,
} from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSubmit } from '../../hooks/useSubmit';
import { useSendFeedback } from '../../hooks/useSupport';
import type { RootScreenProps } from '../../navigation/types';
import type { FeedbackCreate } from '../../services/api/types';
import { requireText } from '../../utils/fieldRules';

const MAX_BODY_LENGTH = 2000;
const CATEGORIES: FeedbackCreate['category'][] = ['bug', 'idea', 'other'];

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const sendFeedback = useSendFeedback();
  const form = useForm<FeedbackCreate>({
    defaultValues: { category: 'bug', body: '' },
  });
  const { field: category } = useController({
    control: form.control,
    name: 'category',
  });
  const submit = useSubmit(form, values => sendFeedback.mutateAsync(values));
  const hasText = form.formState.dirtyFields.body === true;

  // Leaves after the render that has switched the guard off.
  useEffect(() => {
    if (sendFeedback.isSuccess) {
      showSnackbar(t('help.feedback.sent'));
      navigation.goBack();
    }
  }, [sendFeedback.isSuccess, navigation, showSnackbar, t]);

  return (
    <Screen
      title={t('help.feedback.title')}
      footer={
        <Button
          icon="send-outline"
          label={t('help.feedback.submit')}
          busy={sendFeedback.isPending}
          disabled={!isOnline}
          onPress={submit}
          style={styles.submit}
        />
      }
    >
      <UnsavedChangesGuard when={hasText && !sendFeedback.isSuccess} />
      <PageHeading
        title={t('help.feedback.heading')}
        subtitle={t('help.feedback.subtitle')}
      />
      <ErrorNotice error={sendFeedback.error} />
      <Card large contentStyle={styles.form}>
        <SegmentedControl
          label={t('help.feedback.category')}
          options={CATEGORIES.map(value => ({
            value,
            label: t(`help.feedback.categories.${value}`),
          }))}
          value={category.value}
          onChange={category.onChange}
        />
        <TextField
          multiline
          control={form.control}
          name="body"
          label={t('help.feedback.body')}
          placeholder={t(`help.feedback.placeholders.${category.value}`)}
          hint={t('help.feedback.bodyHint')}
          maxLength={MAX_BODY_LENGTH}
          rules={{ validate: requireText(t('help.feedback.bodyRequired')) }}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
  submit: { flex: 1 },
});
