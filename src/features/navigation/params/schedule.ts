export type ScheduleParamList = {};
