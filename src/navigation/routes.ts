import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Contact } from '../../protocol/contacts';
import type { CallRecord } from '../../protocol/records';

export type HomeTabs = {
  Queue: undefined;
  Recent: undefined;
  Contacts: undefined;
};

export type MainTabs = {
  Home: NavigatorScreenParams<HomeTabs> | undefined;
  Admin: undefined;
  Settings: undefined;
};

export type Routes = {
  Tabs: NavigatorScreenParams<MainTabs> | undefined;
  WrapUp: {
    sessionId: string;
    partyName: string;
    durationSec?: number;
    dropped?: boolean;
  };
  CallDetail: { record: CallRecord };
  ContactEdit: { contact?: Contact };
  Links: undefined;
  People: undefined;
  Audit: undefined;
  ConnectionLog: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
