import type {
  AllergyIntolerance,
  CareTeam,
  Condition,
  Consent,
  Patient as FhirPatient,
  Resource,
} from '@medplum/fhirtypes';
import type { Patient } from '@senda/domain';
import type { OwnCareTeam } from '../../patientRecord/schemas';
import type { ExportData } from '../exportData';
import {
  createHl7Concept,
  createLoincConcept,
  createReference,
  deriveResourceId,
} from './elements';

const CONSENT_LOINC_CODE = '59284-0';

function convertPatient({ patient, centre }: ExportData): FhirPatient {
  return {
    resourceType: 'Patient',
    id: patient.id,
    identifier: [
      {
        type: createHl7Concept('v2-0203', 'MR'),
        value: patient.recordNumber,
        assigner: createReference(centre),
      },
    ],
    active: patient.status !== 'discharged',
    name: [{ text: patient.name }],
    telecom: patient.phone ? [{ system: 'phone', value: patient.phone }] : [],
    birthDate: patient.birthDate,
    communication: [
      { language: { coding: [{ system: 'urn:ietf:bcp:47', code: patient.language }] } },
    ],
    managingOrganization: createReference(centre),
  };
}

function convertCareTeam(patient: Patient, { members }: OwnCareTeam): CareTeam {
  return {
    resourceType: 'CareTeam',
    id: deriveResourceId(patient, 'careTeam'),
    subject: createReference(patient),
    participant: members.map(member => ({
      role: [{ text: member.role }],
      member: createReference(member),
      period: { start: member.grantedAt },
    })),
  };
}

function convertDiagnosis(patient: Patient): Condition {
  return {
    resourceType: 'Condition',
    id: deriveResourceId(patient, 'diagnosis'),
    code: { text: patient.diagnosis },
    subject: createReference(patient),
  };
}

/** Unconfirmed, because the free text may name several allergies or say that there are none. */
function convertAllergies(patient: Patient): AllergyIntolerance {
  return {
    resourceType: 'AllergyIntolerance',
    id: deriveResourceId(patient, 'allergies'),
    clinicalStatus: createHl7Concept('allergyintolerance-clinical', 'active'),
    verificationStatus: createHl7Concept('allergyintolerance-verification', 'unconfirmed'),
    code: { text: patient.allergies },
    patient: createReference(patient),
  };
}

function convertConsent({ patient, centre }: ExportData, dateTime: string): Consent {
  return {
    resourceType: 'Consent',
    id: deriveResourceId(patient, 'consent'),
    status: 'active',
    scope: createHl7Concept('consentscope', 'patient-privacy'),
    category: [createLoincConcept(CONSENT_LOINC_CODE)],
    patient: createReference(patient),
    dateTime,
    organization: [createReference(centre)],
    policyRule: { text: `${centre.name} v${patient.consentVersion}` },
  };
}

export function convertPeople(data: ExportData, careTeam: OwnCareTeam): Resource[] {
  const { patient, centre } = data;
  return [
    convertPatient(data),
    { resourceType: 'Organization', id: centre.id, name: centre.name },
    ...careTeam.members.map(({ id, name }): Resource => ({
      resourceType: 'Practitioner',
      id,
      name: [{ text: name }],
    })),
    convertCareTeam(patient, careTeam),
    ...(patient.diagnosis ? [convertDiagnosis(patient)] : []),
    ...(patient.allergies ? [convertAllergies(patient)] : []),
    ...(patient.consentAt ? [convertConsent(data, patient.consentAt)] : []),
  ];
}
