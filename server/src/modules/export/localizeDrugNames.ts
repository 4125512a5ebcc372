import { getMedicationName, type DrugCatalog, type Medication } from '@senda/domain';
import type { ExportData } from './exportData';

/** A medication stores its name in the language of whoever added it; an export uses its own. */
export function localizeDrugNames(data: ExportData, catalog: DrugCatalog): ExportData {
  const localizeMedication = (medication: Medication): Medication => ({
    ...medication,
    name: getMedicationName(catalog, medication, data.language),
  });
  const medications = data.medications.map(localizeMedication);
  const namesById = new Map(medications.map(({ id, name }) => [id, name]));
  return {
    ...data,
    medications,
    medicationChanges: data.medicationChanges.map(change => ({
      ...change,
      before: localizeMedication(change.before),
      after: localizeMedication(change.after),
    })),
    tasks: data.tasks.map(task => ({
      ...task,
      title: namesById.get(task.refId ?? '') ?? task.title,
    })),
  };
}
