export type SymptomsParamList = {};
