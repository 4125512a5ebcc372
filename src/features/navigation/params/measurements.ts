export type MeasurementsParamList = {};
