export type ScheduleParamList = {
  DoseConfirm: { taskId: string };
  AsNeededIntake: { medicationId: string };
  Appointment: { taskId: string };
  /** Edits the task, or adds one on `localDate`. */
  AppointmentForm: { taskId: string } | { localDate: string };
};
