import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  EmptyState,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useConnectivity';
import { useUsers } from '../../../hooks/useUsers';
import type { TeamMember } from '../../../services/api/types';
import { BadgeLine } from '../BadgeLine';
import { MemberBadges } from './MemberBadges';
import { getMemberStatus, type MemberStatus } from './memberStatus';

interface Group {
  name: 'invited' | 'active' | 'deactivated';
  statuses: MemberStatus[];
}

const GROUPS: Group[] = [
  { name: 'invited', statuses: ['pending', 'expired', 'undelivered'] },
  { name: 'active', statuses: ['accepted'] },
  { name: 'deactivated', statuses: ['deactivated'] },
];

function MemberGroup({ group, team }: { group: Group; team: TeamMember[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const members = team.filter(member =>
    group.statuses.includes(getMemberStatus(member)),
  );
  if (members.length === 0) {
    return null;
  }
  return (
    <Section title={t(`team.groups.${group.name}`)}>
      <RowGroup>
        {members.map(member => (
          <Row
            key={member.id}
            leading={
              <Avatar
                name={member.display_name}
                tone={member.active ? 'primary' : 'neutral'}
              />
            }
            title={member.display_name}
            subtitle={member.email}
            truncatesSubtitle
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('TeamMember', { userId: member.id })
            }
          >
            <BadgeLine>
              <MemberBadges member={member} />
            </BadgeLine>
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const usersQuery = useUsers();
  return (
    <Screen
      title={t('team.title')}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('team.invite.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('InviteMember')}
          style={styles.invite}
        />
      }
    >
      <QueryState query={usersQuery} errorTitle={t('team.loadFailed')}>
        {team => (
          <>
            {GROUPS.map(group => (
              <MemberGroup key={group.name} group={group} team={team} />
            ))}
            {team.length === 1 && (
              <EmptyState
                icon="account-multiple-outline"
                {...t('team.alone', { returnObjects: true })}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invite: { flex: 1 },
});
