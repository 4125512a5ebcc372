import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  createMedication,
  findDrug,
  reviseMedication,
  setMedicationStatus,
  type Medication,
  type MedicationChange,
  type MedicationInput,
} from '@senda/domain';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { loadDrugCatalog } from '../drugs/drugCatalog';
import type { PatientWrite } from '../sync/patientWrite';
import { raiseInteractionAlert } from './interactionAlerts';
import { requireMedication } from './queries';
import { toMedicationChange } from './records';
import { insertMedication, listCurrentMedications, updateMedication } from './storage';

export interface ChangeDetails {
  reason: string;
  professional: { name: string };
}

interface ChangeRequest extends ChangeDetails {
  medication: MedicationInput;
  expectedRevision: number;
  endsHold?: boolean;
}

type StatusChangeType = Exclude<MedicationChange['type'], 'changed' | 'retracted'>;

const STATUS_TRANSITIONS: Record<
  StatusChangeType,
  { from: Medication['status'][]; to: Medication['status'] }
> = {
  held: { from: ['active'], to: 'held' },
  resumed: { from: ['held'], to: 'active' },
  stopped: { from: ['active', 'held'], to: 'stopped' },
};

const DUPLICATE_FIELDS = ['name', 'strength', 'regimen', 'doseTimes', 'startDate'] as const;

/** Links a typed name to its drug, so that stop rules and late-dose advice apply to it. */
async function resolveDrugId(write: PatientWrite, input: MedicationInput): Promise<string | null> {
  const drug = findDrug(await loadDrugCatalog(write.transaction, write.patient), input);
  if (input.drugId !== null && drug?.id !== input.drugId) {
    throw createNotFoundError('drugId');
  }
  return drug?.id ?? null;
}

export async function createPrescription(
  write: PatientWrite,
  input: MedicationInput,
  professional: { name: string },
): Promise<Medication> {
  if (write.patient.status === 'discharged') {
    throw new ApiError(
      409,
      'patient_discharged',
      'Cannot create a prescription for a patient with status discharged',
    );
  }
  const medication = createMedication(
    { id: randomUUID(), origin: 'prescribed', prescriberName: professional.name },
    { ...input, drugId: await resolveDrugId(write, input) },
    write.now,
  );
  // A request that is repeated after a lost response would otherwise double every dose.
  const isDuplicate = (await listCurrentMedications(write)).some(
    other =>
      other.origin === 'prescribed' &&
      DUPLICATE_FIELDS.every(field => isDeepStrictEqual(other[field], medication[field])),
  );
  if (isDuplicate) {
    throw new ApiError(409, 'duplicate_prescription', 'An identical prescription is current');
  }
  await insertMedication(write, medication);
  await raiseInteractionAlert(write, medication, write.now);
  return medication;
}

async function requirePrescription(write: PatientWrite, medicationId: string): Promise<Medication> {
  const medication = await requireMedication(write, medicationId, 'medicationId');
  if (medication.origin !== 'prescribed') {
    const message = 'medicationId names a medication that the patient added';
    throw new ApiError(409, 'medication_not_prescribed', message, 'medicationId');
  }
  return medication;
}

function createOutdatedError({ status, revision }: Medication): ApiError {
  return new ApiError(
    409,
    'medication_outdated',
    `The medication has status ${status} and revision ${revision}`,
  );
}

async function loadHeldVersion(
  { transaction, patient }: PatientWrite,
  medicationId: string,
): Promise<Medication | null> {
  const row = await transaction.medicationChange.findFirst({
    where: { patientId: patient.id, medicationId, type: 'held' },
    orderBy: { version: 'desc' },
  });
  return row && toMedicationChange(row).after;
}

/** Stores `change.after`, and the change for the patient to acknowledge. */
export async function applyMedicationChange(
  write: PatientWrite,
  change: Pick<MedicationChange, 'type' | 'before' | 'after'>,
  { reason, professional }: ChangeDetails,
): Promise<void> {
  // The patient remembers the dose from before the hold, so a resumption is compared with that.
  const heldVersion =
    change.type === 'resumed' ? await loadHeldVersion(write, change.after.id) : null;
  await updateMedication(write, change.after, write.now);
  await write.transaction.medicationChange.createMany({
    data: {
      ...change,
      before: heldVersion ?? change.before,
      patientId: write.patient.id,
      id: randomUUID(),
      version: write.version,
      medicationId: change.after.id,
      reason,
      authorName: professional.name,
      createdAt: write.now,
    },
  });
}

export async function changePrescriptionStatus(
  write: PatientWrite,
  medicationId: string,
  type: StatusChangeType,
  details: ChangeDetails,
): Promise<Medication> {
  const before = await requirePrescription(write, medicationId);
  const transition = STATUS_TRANSITIONS[type];
  if (!transition.from.includes(before.status)) {
    throw createOutdatedError(before);
  }
  const after = setMedicationStatus(before, transition.to, write.now);
  await applyMedicationChange(write, { type, before, after }, details);
  return after;
}

export function holdMedication(
  write: PatientWrite,
  medicationId: string,
  details: ChangeDetails,
): Promise<Medication> {
  return changePrescriptionStatus(write, medicationId, 'held', details);
}

export async function changePrescription(
  write: PatientWrite,
  medicationId: string,
  request: ChangeRequest,
): Promise<Medication> {
  const before = await requirePrescription(write, medicationId);
  if (before.status === 'stopped' || before.revision !== request.expectedRevision) {
    throw createOutdatedError(before);
  }
  // Another drug would inherit this one's intakes and adherence.
  for (const field of ['drugId', 'name'] as const) {
    if (request.medication[field] !== before[field]) {
      throw new ApiError(
        400,
        'drug_not_changeable',
        `medication.${field} must keep its value`,
        `medication.${field}`,
      );
    }
  }
  const isResumed = request.endsHold && before.status === 'held';
  const revised = reviseMedication(before, request.medication);
  const after = isResumed ? setMedicationStatus(revised, 'active', write.now) : revised;
  await applyMedicationChange(
    write,
    { type: isResumed ? 'resumed' : 'changed', before, after },
    request,
  );
  await raiseInteractionAlert(write, after, write.now);
  return after;
}
