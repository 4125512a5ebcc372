export type MessagesParamList = {
  PatientThread: { patientId: string; patientName: string };
};
