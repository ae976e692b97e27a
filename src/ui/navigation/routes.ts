import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Stage } from '../../domain/plan/buildPlan';
import type { RefreshTarget } from '../../domain/plan/planNavigation';
import type { CredentialListParams } from '../../domain/queue/credentialLists';

export type TabParamList = {
  Queue: undefined;
  Generator: undefined;
  /** `hasFinishedQueue` is set on arrival from the last queue item. */
  Progress: { hasFinishedQueue?: boolean } | undefined;
  Settings: undefined;
};

/** The list behind a count of the import preview. */
export type ImportListKind =
  | 'added'
  | 'changed'
  | 'conflicting'
  | 'outOfDate'
  | 'duplicate'
  | 'combined'
  | 'skipped'
  | 'missing'
  | 'removed'
  | 'retained'
  | 'noteLogins'
  | 'altered';

/** Parameters carry identifiers, never a password. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Import: undefined;
  ImportRows: { kind: ImportListKind };
  Audit: undefined;
  PlanSummary: undefined;
  Plan: { stage: Stage };
  Milestone: { stage: Stage };
  TwoStep: undefined;
  CredentialList: CredentialListParams;
  Refresh: RefreshTarget;
  GeneratorSettings: undefined;
  GeneratorHistory: undefined;
  Detail: { credentialId: string };
  /** Without `savedLoginIndex`, it edits the first saved login. */
  Edit: { credentialId: string; savedLoginIndex?: number };
  History: { credentialId: string };
  SavePasswords: undefined;
  DeleteExport: undefined;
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
