export type MedicationsParamList = {};
