import type { NavigatorScreenParams } from '@react-navigation/native';

export type ProfessionalTabParamList = {
  PatientList: undefined;
  Alerts: undefined;
  Threads: undefined;
  AccessCodes: undefined;
};

export type ProfessionalParamList = {
  ProfessionalTabs: NavigatorScreenParams<ProfessionalTabParamList> | undefined;
  ProfessionalPatient: { patientId: string };
  NewPatient: undefined;
};
