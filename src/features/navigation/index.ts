import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AttachmentsParamList } from './params/attachments';
import type { AuthParamList } from './params/auth';
import type { MeasurementsParamList } from './params/measurements';
import type { MedicationsParamList } from './params/medications';
import type { MessagesParamList } from './params/messages';
import type { PatientRecordParamList } from './params/patientRecord';
import type { ProfessionalParamList } from './params/professional';
import type { QuestionnairesParamList } from './params/questionnaires';
import type { ScheduleParamList } from './params/schedule';
import type { SettingsParamList } from './params/settings';
import type { SymptomsParamList } from './params/symptoms';

export type PatientTabParamList = {
  Schedule: undefined;
  Medications: undefined;
  Measurements: undefined;
  Symptoms: undefined;
  Messages: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<PatientTabParamList> | undefined;
} & AttachmentsParamList &
  AuthParamList &
  MeasurementsParamList &
  MedicationsParamList &
  MessagesParamList &
  PatientRecordParamList &
  ProfessionalParamList &
  QuestionnairesParamList &
  ScheduleParamList &
  SettingsParamList &
  SymptomsParamList;

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** For `useNavigation<RootNavigation>()`, where `replace` or `popTo` is needed. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

/** Navigates from outside a route, such as after a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
