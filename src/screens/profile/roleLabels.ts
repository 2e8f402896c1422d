import { i18n } from '../../i18n';
import type { User } from '../../services/api/types';

export function getRoleLabel(user: User): string {
  const isSubAgent = user.role === 'agent' && user.sub_agency_id !== null;
  return i18n.t(`profile.roles.${isSubAgent ? 'subAgent' : user.role}`);
}
