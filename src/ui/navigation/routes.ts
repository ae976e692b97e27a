import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Queue: undefined;
  Generator: undefined;
  /** `hasFinishedQueue` is set on arrival from the last item of the queue. */
  Progress: { hasFinishedQueue?: boolean } | undefined;
  Settings: undefined;
};

export type ImportRowGroup = 'skipped' | 'duplicate' | 'stale';

/** Parameters carry identifiers, never a password. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Import: undefined;
  ImportRows: { group: ImportRowGroup };
  Audit: undefined;
  AccountGroups: undefined;
  Refresh: { credentialId: string };
  GeneratorSettings: undefined;
  GeneratorHistory: undefined;
  Detail: { credentialId: string };
  Edit: { credentialId: string };
  History: { credentialId: string };
  SavePasswords: undefined;
  Privacy: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
