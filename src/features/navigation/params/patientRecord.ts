export type PatientRecordParamList = {
  PatientRecord: undefined;
  Timeline: undefined;
  CareTeam: undefined;
  DeletionRequest: undefined;
};
