import type { TeamMember } from '../../../services/api/types';

export type MemberStatus = TeamMember['invitation_status'] | 'deactivated';

export function getMemberStatus(member: TeamMember): MemberStatus {
  return member.active ? member.invitation_status : 'deactivated';
}
