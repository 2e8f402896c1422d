import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { SettingsValues, SubAgency } from '../services/api/types';

export type AuthStackParamList = {
  SignIn: undefined;
  Reset: { email: string };
  SetPassword: { email: string; purpose: 'reset' | 'invitation' };
};

export type TabParamList = {
  Tickets: undefined;
  ControlPanel: undefined;
  Profile: undefined;
  Help: undefined;
};

/** No parameter holds passenger data: it stays in the query cache, which is cleared offline. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  TicketDetail: { ticketId: string };
  Preview: { ticketId: string };
  SamplePreview: { settings: SettingsValues; isUnsaved: boolean };
  SubAgency: { subAgency?: SubAgency };
  Feedback: undefined;
  ChangePassword: undefined;
  AgencyDetails: undefined;
  Team: undefined;
  InviteMember: undefined;
  TeamMember: { userId: string };
  TicketImport: undefined;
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
