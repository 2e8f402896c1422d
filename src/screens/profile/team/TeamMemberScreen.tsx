import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldCard, FormScreen, useSnackbar } from '../../../components';
import { useMe } from '../../../hooks/useMe';
import { useSubAgencies } from '../../../hooks/useSubAgencies';
import { useSubmit } from '../../../hooks/useSubmit';
import { useUpdateUser, useUsers } from '../../../hooks/useUsers';
import type { RootScreenProps } from '../../../navigation/types';
import type { SubAgency, TeamMember } from '../../../services/api/types';
import { Identity } from '../Identity';
import { DeactivateButton } from './DeactivateButton';
import { InvitationPrompt } from './InvitationPrompt';
import { MemberBadges } from './MemberBadges';
import { buildAssignment, buildMemberValues } from './memberForm';
import { getMemberStatus } from './memberStatus';
import { NameField } from './NameField';
import { PccAccessSection } from './PccAccessSection';
import { PendingScreen } from './PendingScreen';
import { ReactivationPrompt } from './ReactivationPrompt';
import { RoleFields } from './RoleFields';

interface MemberEditorProps {
  member: TeamMember;
  subAgencies: SubAgency[];
}

function MemberEditor({ member, subAgencies }: MemberEditorProps) {
  const { t } = useTranslation();
  const { pccs } = useMe();
  const showSnackbar = useSnackbar();
  const updateUser = useUpdateUser(member);
  const form = useForm({
    values: buildMemberValues(member),
    resetOptions: { keepDirtyValues: true },
  });
  const submit = useSubmit(form, async values => {
    const saved = await updateUser.mutateAsync(buildAssignment(values, pccs));
    showSnackbar(t('team.member.saved', { name: saved.display_name }));
  });
  const status = getMemberStatus(member);

  return (
    <FormScreen
      title={t('team.member.title')}
      isDirty={form.formState.isDirty}
      mutation={updateUser}
      error={updateUser.error}
      onSubmit={submit}
    >
      <FieldCard>
        <Identity user={member}>
          <MemberBadges member={member} />
        </Identity>
        {status !== 'accepted' && status !== 'deactivated' && (
          <InvitationPrompt userId={member.id} status={status} />
        )}
        {status === 'deactivated' && <ReactivationPrompt member={member} />}
      </FieldCard>
      <FieldCard>
        <NameField control={form.control} />
        <RoleFields control={form.control} subAgencies={subAgencies} />
      </FieldCard>
      <PccAccessSection form={form} />
      {member.active && <DeactivateButton member={member} />}
    </FormScreen>
  );
}

export function TeamMemberScreen({ route }: RootScreenProps<'TeamMember'>) {
  const { t } = useTranslation();
  const usersQuery = useUsers();
  const subAgenciesQuery = useSubAgencies();
  // Users are never deleted, so a loaded list has the member.
  const member = usersQuery.data?.find(({ id }) => id === route.params.userId);
  return member && subAgenciesQuery.data ? (
    <MemberEditor member={member} subAgencies={subAgenciesQuery.data} />
  ) : (
    <PendingScreen
      title={t('team.member.title')}
      query={member ? subAgenciesQuery : usersQuery}
    />
  );
}
