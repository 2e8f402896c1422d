import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  FormScreen,
  PageHeading,
  SegmentedControl,
  TextField,
  useSnackbar,
} from '../../components';
import { useSubmit } from '../../hooks/useSubmit';
import { useSendFeedback } from '../../hooks/useSupport';
import type { FeedbackCreate } from '../../services/api/types';
import { normalizeParagraph, requireText } from '../../utils/fieldRules';

const MAX_BODY_LENGTH = 2000;
const CATEGORIES: FeedbackCreate['category'][] = ['bug', 'idea', 'other'];

export function FeedbackScreen() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const sendFeedback = useSendFeedback();
  const form = useForm<FeedbackCreate>({
    defaultValues: { category: 'bug', body: '' },
  });
  const { field: category } = useController({
    control: form.control,
    name: 'category',
  });
  const submit = useSubmit(form, async values => {
    await sendFeedback.mutateAsync({
      ...values,
      body: normalizeParagraph(values.body),
    });
    showSnackbar(t('help.feedback.sent'));
  });

  return (
    <FormScreen
      title={t('help.feedback.title')}
      isDirty={form.formState.dirtyFields.body === true}
      mutation={sendFeedback}
      error={sendFeedback.error}
      submitLabel={t('help.feedback.submit')}
      submitIcon="send-outline"
      onSubmit={submit}
    >
      <PageHeading
        title={t('help.feedback.heading')}
        subtitle={t('help.feedback.subtitle')}
      />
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
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
});
