import { createStackNavigator } from '@react-navigation/stack';

import { FeedbackScreen } from '../screens/help/FeedbackScreen';
import { TicketDetailScreen } from '../screens/tickets/detail/TicketDetailScreen';
import { PreviewScreen } from '../screens/tickets/preview/PreviewScreen';
import { BottomTabs } from './BottomTabs';
import type { RootStackParamList } from './types';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootStackParamList>();

export function RootStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={BottomTabs} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
    </Stack.Navigator>
  );
}
