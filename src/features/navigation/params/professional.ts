import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Schemas } from '@senda/api-client';

export type ProfessionalTabParamList = {
  PatientList: undefined;
  Alerts: undefined;
  Threads: undefined;
  AccessCodes: undefined;
};

export type ProfessionalParamList = {
  ProfessionalTabs: NavigatorScreenParams<ProfessionalTabParamList> | undefined;
  ProfessionalPatient: { patientId: string };
  ProfessionalTimeline: { patientId: string };
  ProfessionalSymptomReport: { patientId: string; reportId: string };
  Alert: { patientId: string; alertId: string };
  NewPatient: undefined;
  IssuedCode: Schemas['IssuedCode'] & { kind: Schemas['PatientCodeKind']; patientName: string };
};
