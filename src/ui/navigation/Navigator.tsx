import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AuditScreen } from '../screens/audit/AuditScreen';
import { DeleteExportScreen } from '../screens/browser/DeleteExportScreen';
import { SavePasswordsScreen } from '../screens/browser/SavePasswordsScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { EditScreen } from '../screens/detail/EditScreen';
import { HistoryScreen } from '../screens/detail/HistoryScreen';
import { GeneratorHistoryScreen } from '../screens/generator/GeneratorHistoryScreen';
import { GeneratorScreen } from '../screens/generator/GeneratorScreen';
import { GeneratorSettingsScreen } from '../screens/generator/GeneratorSettingsScreen';
import { ImportRowsScreen } from '../screens/import/ImportRowsScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { MilestoneScreen } from '../screens/plan/MilestoneScreen';
import { PlanScreen } from '../screens/plan/PlanScreen';
import { PlanSummaryScreen } from '../screens/plan/PlanSummaryScreen';
import { TwoStepScreen } from '../screens/plan/TwoStepScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { CredentialListScreen } from '../screens/queue/CredentialListScreen';
import { QueueScreen } from '../screens/queue/QueueScreen';
import { RefreshScreen } from '../screens/refresh/RefreshScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useColors } from '../theme/colors';
import type { StackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="Generator" component={GeneratorScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function Navigator(): ReactElement {
  const { background } = useColors();
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ImportRows" component={ImportRowsScreen} />
        {/* A modal in its transition only: iOS draws a presented modal above the lock screen. */}
        <Stack.Screen
          name="Audit"
          component={AuditScreen}
          options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
        />
        <Stack.Screen name="PlanSummary" component={PlanSummaryScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="Milestone" component={MilestoneScreen} />
        <Stack.Screen name="TwoStep" component={TwoStepScreen} />
        <Stack.Screen name="CredentialList" component={CredentialListScreen} />
        <Stack.Screen name="Refresh" component={RefreshScreen} />
        {/* From iOS 26 the back swipe starts anywhere by default, and would take the drag of a slider. */}
        <Stack.Screen
          name="GeneratorSettings"
          component={GeneratorSettingsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="GeneratorHistory" component={GeneratorHistoryScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Edit" component={EditScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="SavePasswords" component={SavePasswordsScreen} />
        <Stack.Screen name="DeleteExport" component={DeleteExportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
