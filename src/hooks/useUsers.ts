import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/api/queryKeys';
import type {
  TeamMember,
  UserInvitation,
  UserUpdate,
} from '../services/api/types';
import {
  fetchUsers,
  inviteUser,
  resendInvitation,
  updateUser,
} from '../services/api/users';
import { useInvalidation } from './useInvalidation';
import { useApiClient } from './useSession';

export function useUsers(): UseQueryResult<TeamMember[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.users,
    queryFn: () => fetchUsers(client),
  });
}

export function useInviteUser(): UseMutationResult<
  TeamMember,
  Error,
  UserInvitation
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: body => inviteUser(client, body),
    onSuccess: useInvalidation(queryKeys.users),
  });
}

/** A field that the mutation's variables leave out keeps the value that `member` has. */
export function useUpdateUser(
  member: TeamMember,
): UseMutationResult<TeamMember, Error, Partial<UserUpdate>> {
  const client = useApiClient();
  const { display_name, role, sub_agency_id, default_pcc, pcc_codes, active } =
    member;
  const current = {
    display_name,
    role,
    sub_agency_id,
    default_pcc,
    pcc_codes,
    active,
  };
  return useMutation({
    mutationFn: changes =>
      updateUser(client, member.id, { ...current, ...changes }),
    // `member` can be the signed-in user.
    onSuccess: useInvalidation(queryKeys.users, queryKeys.me),
  });
}

export function useResendInvitation(): UseMutationResult<
  TeamMember,
  Error,
  string
> {
  const client = useApiClient();
  return useMutation({
    mutationFn: userId => resendInvitation(client, userId),
    onSuccess: useInvalidation(queryKeys.users),
  });
}
