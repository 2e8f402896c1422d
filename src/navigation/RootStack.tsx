import { createStackNavigator } from '@react-navigation/stack';

import { useMe } from '../hooks/useMe';
import { SamplePreviewScreen } from '../screens/control-panel/SamplePreviewScreen';
import { SubAgencyScreen } from '../screens/control-panel/sub-agencies/SubAgencyScreen';
import { FeedbackScreen } from '../screens/help/FeedbackScreen';
import { AgencyDetailsScreen } from '../screens/profile/agency/AgencyDetailsScreen';
import { ChangePasswordScreen } from '../screens/profile/ChangePasswordScreen';
import { TicketImportScreen } from '../screens/profile/imports/TicketImportScreen';
import { InviteMemberScreen } from '../screens/profile/team/InviteMemberScreen';
import { TeamMemberScreen } from '../screens/profile/team/TeamMemberScreen';
import { TeamScreen } from '../screens/profile/team/TeamScreen';
import { TicketDetailScreen } from '../screens/tickets/detail/TicketDetailScreen';
import { PreviewScreen } from '../screens/tickets/preview/PreviewScreen';
import { BottomTabs } from './BottomTabs';
import type { RootStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack() {
  const isAdministrator = useMe().user.role === 'admin';
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      {isAdministrator && (
        <Stack.Group>
          <Stack.Screen name="SamplePreview" component={SamplePreviewScreen} />
          <Stack.Screen name="SubAgency" component={SubAgencyScreen} />
          <Stack.Screen name="AgencyDetails" component={AgencyDetailsScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
          <Stack.Screen name="TeamMember" component={TeamMemberScreen} />
          <Stack.Screen name="TicketImport" component={TicketImportScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
