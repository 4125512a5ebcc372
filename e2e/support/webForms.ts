/** How to open and fill one form of the console, on the records of `consoleFixtures.ts`. */
export interface WebForm {
  /** Names of the controls that open it, in order. */
  clicks?: string[];
  /** Text by field label. */
  texts?: Record<string, string>;
  /** Option by combobox label. */
  options?: Record<string, string>;
  /** Label of a radio button to check. */
  choice?: string;
  /** Defaults to the last of `clicks`. */
  submit?: string;
  /** Names of the controls that reopen a confirmation that a failure closes. */
  reopeningClicks?: string[];
  /** Text of the success toast. A form without one leads to another dialog or page. */
  toast?: string;
  /** Names of the controls that close the dialog that follows it. */
  closingClicks?: string[];
}

const STAFF_MENU = 'Actions for Iván Costa';
const REASON = { Reason: 'Because of your sore hands.' };

/** Forms by name, for each path. Those of one path are saved in order, on the same records. */
export const WEB_FORMS: Record<string, Record<string, WebForm>> = {
  '/patients': {
    'new-patient': {
      clicks: ['New patient'],
      texts: { 'Full name': 'Ana Gil', 'Record number': '105232', 'Date of birth': '1963-11-20' },
      submit: 'Create and issue code',
      closingClicks: ['Done'],
    },
    cover: {
      clicks: ['Arrange cover'],
      options: { Colleague: 'Elena Ruiz' },
      texts: { 'Last day of cover': '2027-01-19' },
      submit: 'Start cover',
      toast: 'Cover saved',
    },
    'cover-end': { clicks: ['End cover'], toast: 'Cover ended' },
  },
  '/patients/:patientId/treatment': {
    'dose-change': {
      clicks: ['Change dose'],
      texts: { Amount: '2', ...REASON },
      submit: 'Save change',
      toast: 'Treatment changed',
    },
    hold: { clicks: ['Hold'], texts: REASON, submit: 'Hold treatment', toast: 'on hold' },
    resume: { clicks: ['Resume'], texts: REASON, submit: 'Resume treatment', toast: 'resumed' },
    stop: { clicks: ['Stop'], texts: REASON, submit: 'Stop treatment', toast: 'stopped' },
    'drug-retraction': {
      clicks: ['Mark as a mistake'],
      texts: { Reason: 'You never took it.' },
      toast: 'Marked as',
    },
    visit: {
      clicks: ['Actions for Blood test', 'Edit'],
      texts: { Place: 'Day hospital, floor 2' },
      submit: 'Save',
      toast: 'Visit saved',
    },
    'visit-cancellation': {
      clicks: ['Actions for Blood test', 'Cancel visit'],
      toast: 'Visit cancelled',
    },
    'assignment-stop': {
      clicks: ['Stop asking for Weight'],
      submit: 'Stop asking',
      toast: 'Assignment stopped',
    },
  },
  '/patients/:patientId/symptoms': {
    'report-review': { clicks: ['Mark as reviewed'], toast: 'marked as reviewed' },
    'report-closure': { clicks: ['Close report'], toast: 'Report closed' },
  },
  '/patients/:patientId/care-team': {
    'patient-details': {
      clicks: ['Edit details'],
      texts: { Allergies: 'Penicillin' },
      submit: 'Save',
      toast: 'Details saved',
    },
    'care-team-addition': {
      options: { 'Add a colleague': 'Elena Ruiz' },
      submit: 'Add',
      toast: 'Added to the care team',
    },
    'care-team-removal': { clicks: ['Remove Iván Costa'], submit: 'Remove', toast: 'Removed' },
    'recovery-code': {
      clicks: ['New recovery code'],
      submit: 'Issue code',
      closingClicks: ['Done'],
    },
    pause: { clicks: ['Pause follow-up'], toast: 'status changed' },
    discharge: { clicks: ['Discharge'], choice: 'Treatment ended', toast: 'status changed' },
  },
  '/alerts': {
    'alert-assignment': { submit: 'Assign to me' },
    'alert-closure': {
      clicks: ['Close with outcome'],
      choice: 'Advice given',
      texts: { 'Note for the team': 'Called. She will stop taking it.' },
      submit: 'Close alert',
      toast: 'Alert closed',
    },
  },
  '/access-codes': {
    'code-revocation': { clicks: ['Actions for Peter Novak', 'Revoke code'], toast: 'revoked' },
  },
  '/drugs': {
    'new-drug': { clicks: ['New drug'], texts: { Name: 'Bosutinib' }, submit: 'Create draft' },
  },
  '/drugs/capecitabine': {
    'drug-draft': { texts: { 'Name (English)': 'Xeloda' }, submit: 'Save draft', toast: 'saved' },
  },
  '/protocols/symptoms': {
    'new-protocol': {
      clicks: ['New protocol'],
      texts: { Name: 'Hiccups' },
      submit: 'Create draft',
    },
  },
  '/protocols/symptoms/fatigue': {
    'protocol-withdrawal': {
      clicks: ['Withdraw'],
      reopeningClicks: ['Withdraw'],
      toast: 'Withdrawn',
    },
  },
  '/protocols/measurements': {
    thresholds: { texts: { 'Fever from': '37.8' }, submit: 'Save draft', toast: 'Draft saved' },
  },
  '/questionnaires': {
    'new-questionnaire': {
      clicks: ['New questionnaire'],
      texts: { Name: 'Sleep' },
      submit: 'Create draft',
    },
  },
  '/centre/settings/contact': {
    contact: { texts: { 'Emergency number': '061' }, submit: 'Save', toast: 'Settings saved' },
  },
  '/centre/settings/emergency': {
    'emergency-instructions': {
      texts: { 'Steps (English)': 'Call the oncology line now.' },
      submit: 'Save',
      toast: 'Settings saved',
    },
  },
  '/centre/staff': {
    'staff-invitation': {
      clicks: ['Invite a colleague'],
      texts: { 'Full name': 'Sara Gil' },
      choice: 'Nurse',
      submit: 'Create invitation',
      closingClicks: ['Done'],
    },
    'staff-details': {
      clicks: [STAFF_MENU, 'Change name or role'],
      submit: 'Save',
      toast: 'saved',
    },
    'staff-recovery-code': {
      clicks: [STAFF_MENU, 'New recovery code'],
      submit: 'Issue code',
      closingClicks: ['Done'],
    },
    'staff-handover': {
      clicks: [STAFF_MENU, 'Hand over patients'],
      options: { 'Hand their patients over to': 'Elena Ruiz' },
      submit: 'Hand over',
      toast: 'Patients handed over',
    },
    'staff-deactivation': { clicks: [STAFF_MENU, 'Deactivate'], toast: 'Account deactivated' },
    'staff-reactivation': {
      clicks: ['Actions for Pablo Serra', 'Reactivate'],
      toast: 'Account reactivated',
    },
  },
  '/centre/care-teams': {
    'centre-care-team': {
      clicks: ['Edit the care team of Carmen Ortega'],
      options: { 'Add a colleague': 'Elena Ruiz' },
      submit: 'Add',
      toast: 'Added to the care team',
    },
  },
};
