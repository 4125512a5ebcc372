import {
  createInitialDoseTasks,
  createMedication,
  type Medication,
  type MedicationInput,
} from '@senda/domain';
import { STARTER_DRUGS } from '../server/data/drugs';
import { createMedicationInput } from '../server/packages/domain/src/schedule/test/factories';
import { navigateTo, renderApp } from './render';
import { signInPatient, TEST_PATIENT } from './server';
import { createTestServices } from './services';

type MedicationOverrides = Partial<MedicationInput> &
  Partial<Pick<Medication, 'origin' | 'status' | 'retractedAt'>>;

export const OWN_WARFARIN: MedicationOverrides = {
  origin: 'patient',
  drugId: 'warfarin',
  name: 'Warfarin',
  strength: '5 mg',
  doseTimes: [{ time: '18:00', quantity: 1 }],
};

/** Opens the Treatment tab. Each medication defaults to prescribed capecitabine. */
export async function renderTreatment(...medicationOverrides: MedicationOverrides[]) {
  const services = await createTestServices();
  const now = services.clock.now();
  const medications = medicationOverrides.map(
    ({ origin = 'prescribed', status = 'active', retractedAt, ...input }) => ({
      ...createMedication(
        { id: services.createUuid(), origin, prescriberName: null },
        createMedicationInput(input),
        now,
      ),
      status,
      retractedAt,
    }),
  );
  services.server.publishContent(STARTER_DRUGS.map(drug => ({ ...drug, version: 1 })));
  services.server.addRecords({
    medication: medications,
    task: medications.flatMap(medication => createInitialDoseTasks(medication, TEST_PATIENT, now)),
  });
  const runtime = await signInPatient(services);
  await renderApp({ services });
  navigateTo('Tabs', { screen: 'Medications' });
  return { services, runtime };
}
