import attachments from './attachments.json';
import auth from './auth.json';
import bluetooth from './bluetooth.json';
import common from './common.json';
import measurements from './measurements.json';
import medications from './medications.json';
import messages from './messages.json';
import patientRecord from './patientRecord.json';
import professional from './professional.json';
import questionnaires from './questionnaires.json';
import reminders from './reminders.json';
import schedule from './schedule.json';
import settings from './settings.json';
import symptoms from './symptoms.json';
import sync from './sync.json';

export const es = {
  common,
  auth,
  settings,
  patientRecord,
  professional,
  schedule,
  medications,
  measurements,
  bluetooth,
  questionnaires,
  symptoms,
  messages,
  attachments,
  reminders,
  sync,
};
