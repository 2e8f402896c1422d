import type {
  Pcc,
  Role,
  TeamMember,
  UserInvitation,
} from '../../../services/api/types';
import { normalizeLine } from '../../../utils/fieldRules';

type Assignment = Omit<UserInvitation, 'email'>;

export interface MemberFormValues {
  email: string;
  name: string;
  role: Role;
  subAgencyId: string | null;
  hasAllPccs: boolean;
  /** Kept while `hasAllPccs` is true, so that switching back restores the choice. */
  chosenPccCodes: string[];
  defaultPcc: string | null;
}

export function buildInvitationValues(
  defaultPcc: string | null,
): MemberFormValues {
  return {
    email: '',
    name: '',
    role: 'agent',
    subAgencyId: null,
    hasAllPccs: true,
    chosenPccCodes: [],
    defaultPcc,
  };
}

export function buildMemberValues(member: TeamMember): MemberFormValues {
  return {
    email: member.email,
    name: member.display_name,
    role: member.role,
    subAgencyId: member.sub_agency_id,
    hasAllPccs: member.pcc_codes === null,
    chosenPccCodes: member.pcc_codes ?? [],
    defaultPcc: member.default_pcc,
  };
}

export function isRestricted({ role, hasAllPccs }: MemberFormValues): boolean {
  return role !== 'admin' && !hasAllPccs;
}

export function listVisiblePccs(
  values: MemberFormValues,
  agencyPccs: Pcc[],
): Pcc[] {
  return isRestricted(values)
    ? agencyPccs.filter(pcc => values.chosenPccCodes.includes(pcc.code))
    : agencyPccs;
}

/** Drops codes that `agencyPccs` no longer has, and a default PCC that the member cannot see. */
export function buildAssignment(
  values: MemberFormValues,
  agencyPccs: Pcc[],
): Assignment {
  const visibleCodes = listVisiblePccs(values, agencyPccs).map(pcc => pcc.code);
  return {
    display_name: normalizeLine(values.name),
    role: values.role,
    sub_agency_id: values.subAgencyId,
    default_pcc: visibleCodes.find(code => code === values.defaultPcc) ?? null,
    pcc_codes: isRestricted(values) ? visibleCodes : null,
  };
}
