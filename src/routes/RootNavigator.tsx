import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccidentScreen } from '../pages/accident/AccidentScreen';
import { DeleteAccountScreen } from '../pages/account/DeleteAccountScreen';
import { ProfileScreen } from '../pages/account/ProfileScreen';
import { PasswordResetConfirmScreen } from '../pages/auth/PasswordResetConfirmScreen';
import { PasswordResetRequestScreen } from '../pages/auth/PasswordResetRequestScreen';
import { SignInScreen } from '../pages/auth/SignInScreen';
import { SignUpScreen } from '../pages/auth/SignUpScreen';
import { ExpiriesScreen } from '../pages/expiries/ExpiriesScreen';
import { ExpiryFormScreen } from '../pages/expiries/ExpiryFormScreen';
import { ExportScreen } from '../pages/export/ExportScreen';
import { FeedbackScreen } from '../pages/feedback/FeedbackScreen';
import { RecordConflictScreen } from '../pages/history/RecordConflictScreen';
import { RecordHistoryScreen } from '../pages/history/RecordHistoryScreen';
import { InspectionScreen } from '../pages/inspection/InspectionScreen';
import { NoticeDetailScreen } from '../pages/notices/NoticeDetailScreen';
import { NoticesScreen } from '../pages/notices/NoticesScreen';
import { RecordCheckScreen } from '../pages/recordCheck/RecordCheckScreen';
import { ReminderFormScreen } from '../pages/reminders/ReminderFormScreen';
import { RemindersScreen } from '../pages/reminders/RemindersScreen';
import { RollCallScreen } from '../pages/rollCall/RollCallScreen';
import { RouteTemplateFormScreen } from '../pages/routeTemplates/RouteTemplateFormScreen';
import { RouteTemplatesScreen } from '../pages/routeTemplates/RouteTemplatesScreen';
import { DisplayScreen } from '../pages/settings/DisplayScreen';
import { SyncStatusScreen } from '../pages/syncStatus/SyncStatusScreen';
import { VehicleFormScreen } from '../pages/vehicles/VehicleFormScreen';
import { VehicleSetupScreen } from '../pages/vehicles/VehicleSetupScreen';
import { VehiclesScreen } from '../pages/vehicles/VehiclesScreen';
import { WorkReportScreen } from '../pages/workReport/WorkReportScreen';
import type { RootStackParamList } from './RootStackParamList';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="VehicleSetup" component={VehicleSetupScreen} />
          <Stack.Screen name="Vehicles" component={VehiclesScreen} />
          <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
          <Stack.Screen name="Inspection" component={InspectionScreen} />
          <Stack.Screen name="RollCall" component={RollCallScreen} />
          <Stack.Screen name="WorkReport" component={WorkReportScreen} />
          <Stack.Screen name="RouteTemplates" component={RouteTemplatesScreen} />
          <Stack.Screen name="RouteTemplateForm" component={RouteTemplateFormScreen} />
          <Stack.Screen name="Accident" component={AccidentScreen} />
          <Stack.Screen name="Expiries" component={ExpiriesScreen} />
          <Stack.Screen name="ExpiryForm" component={ExpiryFormScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
          <Stack.Screen name="RecordHistory" component={RecordHistoryScreen} />
          <Stack.Screen name="RecordConflict" component={RecordConflictScreen} />
          <Stack.Screen name="RecordCheck" component={RecordCheckScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="NoticeDetail" component={NoticeDetailScreen} />
          <Stack.Screen name="Feedback" component={FeedbackScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Display" component={DisplayScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="PasswordResetRequest" component={PasswordResetRequestScreen} />
          <Stack.Screen name="PasswordResetConfirm" component={PasswordResetConfirmScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
