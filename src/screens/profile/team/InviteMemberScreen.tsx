import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EmailField,
  FieldCard,
  FormScreen,
  Section,
  useSnackbar,
} from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { useSubAgencies } from '../../../hooks/useSubAgencies';
import {
  useRejectedEmail,
  useServerErrors,
  useSubmit,
} from '../../../hooks/useSubmit';
import { useInviteUser } from '../../../hooks/useUsers';
import type { SubAgency } from '../../../services/api/types';
import { validateEmail } from '../../../utils/fieldRules';
import { buildAssignment, buildInvitationValues } from './memberForm';
import { NameField } from './NameField';
import { PccAccessSection } from './PccAccessSection';
import { PendingScreen } from './PendingScreen';
import { RoleFields } from './RoleFields';

function InvitationForm({ subAgencies }: { subAgencies: SubAgency[] }) {
  const { t } = useTranslation();
  const { user, pccs } = useMe();
  const showSnackbar = useSnackbar();
  const inviteUser = useInviteUser();
  const form = useForm({
    defaultValues: buildInvitationValues(user.default_pcc),
  });
  const serverError = useRejectedEmail(form, inviteUser.error, 'email');
  const formError = useServerErrors(form, serverError, {
    duplicate_email: 'email',
  });
  const submit = useSubmit(form, async values => {
    const member = await inviteUser.mutateAsync({
      ...buildAssignment(values, pccs),
      email: values.email.trim(),
    });
    showSnackbar(t('team.invite.sent', { name: member.display_name }));
  });

  return (
    <FormScreen
      title={t('team.invite.title')}
      isDirty={form.formState.isDirty}
      mutation={inviteUser}
      error={formError}
      submitIcon="send-outline"
      submitLabel={t('team.invite.submit')}
      onSubmit={submit}
    >
      <Section
        title={t('team.invite.heading')}
        subtitle={t('team.invite.subtitle')}
      >
        <FieldCard>
          <NameField
            control={form.control}
            onNext={() => form.setFocus('email')}
          />
          <EmailField
            control={form.control}
            name="email"
            label={t('team.invite.email')}
            rules={{ validate: validateEmail }}
            returnKeyType="done"
          />
          <RoleFields control={form.control} subAgencies={subAgencies} />
        </FieldCard>
      </Section>
      <PccAccessSection form={form} />
    </FormScreen>
  );
}

export function InviteMemberScreen() {
  const { t } = useTranslation();
  const subAgenciesQuery = useSubAgencies();
  return subAgenciesQuery.data ? (
    <InvitationForm subAgencies={subAgenciesQuery.data} />
  ) : (
    <PendingScreen title={t('team.invite.title')} query={subAgenciesQuery} />
  );
}
