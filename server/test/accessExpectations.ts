/** The request may succeed, but only on the caller's own data. */
export const OWN_DATA = 'own data';

export const OUTSIDERS = [
  'anonymous',
  'deactivatedProfessional',
  'otherPatient',
  'patientBeforeConsent',
  'lockedPatient',
  'unlinkedProfessional',
  'otherCentreAdministrator',
];

const SIGNED_IN = { anonymous: 401, deactivatedProfessional: 401 };
const CONSENTED_AND_UNLOCKED = { ...SIGNED_IN, patientBeforeConsent: 403, lockedPatient: 423 };
const STAFF_ONLY = {
  ...SIGNED_IN,
  otherPatient: 403,
  patientBeforeConsent: 403,
  lockedPatient: 403,
};
const LINK_REQUIRED = { unlinkedProfessional: 404, otherCentreAdministrator: 404 };

function listForKinds(
  template,
  kinds = ['Drug', 'MeasurementProtocol', 'Questionnaire', 'SymptomProtocol'],
) {
  return kinds.map(kind => template.replace('*', kind));
}

const CONTENT_WRITES = ['save*Draft', 'discard*Draft', 'publish*', 'withdraw*', 'restore*'];

/**
 * The status that each outsider gets, by operationId or socket event; an outsider who is not listed
 * gets `OWN_DATA`. This table is written independently of the routes' own `access` values.
 */
export const ACCESS_EXPECTATIONS = [
  {
    statuses: {},
    names: [
      'startActivation',
      'registerPatient',
      'signIn',
      'refreshSession',
      'acceptInvitation',
      'recoverAccount',
      'checkLiveness',
      'checkReadiness',
    ],
  },
  {
    statuses: SIGNED_IN,
    names: [
      'signOut',
      'getAccount',
      'getAccountCentre',
      'acceptConsent',
      'changePassword',
      'verifyPassword',
      'reportActivity',
      'lockSession',
      'listSessions',
      'revokeSession',
      'startTotpEnrolment',
      'confirmTotpEnrolment',
      'requestDeletion',
    ],
  },
  {
    statuses: CONSENTED_AND_UNLOCKED,
    names: [
      'searchDrugs',
      'getCentreFile',
      'downloadCentreFile',
      ...listForKinds('listPublished*s'),
      ...listForKinds('getPublished*'),
    ],
  },
  {
    statuses: {
      ...CONSENTED_AND_UNLOCKED,
      unlinkedProfessional: 403,
      otherCentreAdministrator: 403,
    },
    names: ['pullChanges', 'pushOperations', 'getOwnCareTeam', 'listOwnRecordAccess'],
  },
  {
    statuses: { ...CONSENTED_AND_UNLOCKED, ...LINK_REQUIRED, otherPatient: 404 },
    names: [
      'getPatient',
      'getRecordHeader',
      'getPatientOverview',
      'listTimeline',
      'listCareTeamMembers',
      'listMedications',
      'listMedicationChanges',
      'listTasks',
      'listAppointments',
      'listAssignments',
      'listMeasurements',
      'listQuestionnaireResponses',
      'getQuestionnaireResponse',
      'listSymptomReports',
      'getSymptomReport',
      'listMessages',
      'uploadAttachment',
      'getAttachment',
      'downloadAttachment',
      'exportSummary',
      'exportFhirBundle',
      'message:send',
      'message:read',
    ],
  },
  {
    statuses: { ...STAFF_ONLY, ...LINK_REQUIRED },
    names: [
      'updatePatient',
      'changePatientStatus',
      'grantCareLink',
      'endCareLink',
      'listPatientCodes',
      'issuePatientCode',
      'revokePatientCode',
      'listPatientAlerts',
      'assignAlert',
      'closeAlert',
      'createPrescription',
      'changePrescription',
      'holdPrescription',
      'resumePrescription',
      'stopPrescription',
      'retractMedication',
      'createAppointment',
      'updateAppointment',
      'cancelAppointment',
      'setAppointmentAttendance',
      'createAssignment',
      'stopAssignment',
      'reviewSymptomReport',
      'closeSymptomReport',
    ],
  },
  {
    statuses: STAFF_ONLY,
    names: [
      'listPatients',
      'countPatients',
      'createPatient',
      'listAccessCodes',
      'listAlerts',
      'countOpenAlerts',
      'listMessageThreads',
      'countUnreadMessages',
      'listColleagues',
      'listOwnCovers',
      'arrangeCover',
      'endCover',
      'getCentreSettings',
      'uploadCentreFile',
      ...listForKinds('list*Entries'),
      ...listForKinds('get*Entry'),
      ...CONTENT_WRITES.flatMap(template => listForKinds(template, ['Drug'])),
    ],
  },
  {
    statuses: { ...STAFF_ONLY, unlinkedProfessional: 403 },
    names: [
      'listOverdueAlerts',
      'listAuditEntries',
      'updateCentreSettings',
      'publishConsentTerms',
      'completeCentreSetup',
      'listDeletionRequests',
      'countDeletionRequests',
      'listCareTeams',
      'listStaff',
      'inviteStaffMember',
      ...CONTENT_WRITES.flatMap(template =>
        listForKinds(template, ['MeasurementProtocol', 'Questionnaire', 'SymptomProtocol']),
      ),
    ],
  },
  {
    statuses: { ...STAFF_ONLY, unlinkedProfessional: 403, otherCentreAdministrator: 404 },
    names: [
      'confirmDeletion',
      'grantCareLinkAsAdministrator',
      'endCareLinkAsAdministrator',
      'updateStaffMember',
      'issueStaffCode',
      'handOverPatients',
      'arrangeCoverAsAdministrator',
      'endCoverAsAdministrator',
      'deactivateStaffMember',
      'reactivateStaffMember',
    ],
  },
];
