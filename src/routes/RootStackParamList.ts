import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { IsoDate, IsoMonth } from '../domain/dates';
import type { ExpiryItem, RecordType, RollCall } from '../domain/records/recordTypes';

export type TabParamList = {
  Home: undefined;
  Records: undefined;
  Summary: undefined;
  Settings: undefined;
};

/** A form whose id parameter is missing creates a record. */
export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: undefined;
  PasswordResetRequest: { email: string };
  PasswordResetConfirm: { email: string };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VehicleSetup: undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId?: string };
  Inspection: { vehicleId: string; date: IsoDate };
  RollCall: { vehicleId: string; date: IsoDate; phase: RollCall['phase'] };
  WorkReport: { reportId: string } | { vehicleId: string; date: IsoDate };
  RouteTemplates: undefined;
  RouteTemplateForm: { templateId?: string };
  Accident: { accidentId?: string; date?: IsoDate; vehicleId?: string };
  Expiries: undefined;
  ExpiryForm: { expiryId?: string; kind?: ExpiryItem['kind'] };
  Reminders: undefined;
  ReminderForm: { ruleId?: string };
  RecordHistory: { type: RecordType; id: string };
  RecordConflict: { type: RecordType; id: string };
  RecordCheck: undefined;
  Export: { month?: IsoMonth; isWholeHistory?: boolean };
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  Feedback: undefined;
  Profile: undefined;
  Display: undefined;
  SyncStatus: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
