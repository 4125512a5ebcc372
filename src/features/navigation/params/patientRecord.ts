export type PatientRecordParamList = {
  PatientRecord: undefined;
  Timeline: undefined;
  Trends: undefined;
  CareTeam: undefined;
  DeletionRequest: undefined;
};
