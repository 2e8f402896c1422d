import type { TeamMember } from '../../src/services/api/types';

/** An agent who has joined and sees every PCC. */
export function buildTeamMember(
  overrides: Partial<TeamMember> = {},
): TeamMember {
  return {
    id: 'user-arjun',
    email: 'arjun@sahyadri.example',
    display_name: 'Arjun Mehta',
    role: 'agent',
    sub_agency_id: null,
    default_pcc: 'DEL1A2B',
    pcc_codes: null,
    active: true,
    invitation_status: 'accepted',
    ...overrides,
  };
}
