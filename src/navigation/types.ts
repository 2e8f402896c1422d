import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type AuthStackParamList = {
  SignIn: undefined;
  Reset: { email: string };
  SetPassword: { email: string; purpose: 'reset' | 'invitation' };
};

export type TabParamList = {
  Tickets: undefined;
  Profile: undefined;
  Help: undefined;
};

/** Parameters are ids: passenger data stays in the query cache, which is cleared offline. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TicketDetail: { ticketId: string };
  Preview: { ticketId: string };
  Feedback: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  StackScreenProps<AuthStackParamList, Name>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
