import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components';
import { useUpdateUser } from '../../../hooks/useUsers';
import type { TeamMember } from '../../../services/api/types';

/** Sets `active`. The snackbar is part of the mutation, because success unmounts the caller. */
export function useActivation(
  member: TeamMember,
): UseMutationResult<TeamMember, Error, boolean> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const updateUser = useUpdateUser(member);
  return useMutation({
    mutationFn: active => updateUser.mutateAsync({ active }),
    onSuccess: ({ active, display_name: name }) =>
      showSnackbar(
        t(`team.${active ? 'reactivation' : 'deactivation'}.done`, { name }),
      ),
  });
}
