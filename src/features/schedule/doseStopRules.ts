import {
  findDrug,
  findInteractions,
  isMedicationCurrent,
  toInteractionSubject,
  type StopRule,
} from '@senda/domain';
import { useToday } from '../../shared/services';
import { queryDrugCatalog } from '../medications/queryDrugCatalog';
import { queryActiveStopRules } from '../symptoms/stopRules';
import { usePatient, useRecordQuery } from '../sync/hooks';
import type { RecordStore } from '../sync/recordStore';

export interface PatientDay {
  today: string;
  timeZone: string;
}

/** One rule for each drug that needs a call first, because of a symptom or a red interaction. */
export async function queryDoseStopRules(
  store: RecordStore,
  { today, timeZone }: PatientDay,
): Promise<StopRule[]> {
  const catalog = await queryDrugCatalog(store);
  const medications = await store.listRecords('medication');
  const subjects = medications.map(medication => toInteractionSubject(medication, timeZone));
  const interactionRules = medications
    .filter(medication => isMedicationCurrent(medication, today))
    .flatMap(medication => {
      const drug = findDrug(catalog, medication);
      const check = findInteractions(
        catalog,
        toInteractionSubject(medication, timeZone),
        subjects,
        today,
      );
      const interaction = check.interactions.find(({ level }) => level === 'red');
      return drug && interaction
        ? { drugId: drug.id, drugName: check.name, text: interaction.explanation }
        : [];
    });
  const rules = [...(await queryActiveStopRules(store)), ...interactionRules];
  return [...new Map(rules.map(rule => [rule.drugId, rule])).values()];
}

export function useDoseStopRules(): StopRule[] {
  const { timeZone } = usePatient();
  const day = { today: useToday(timeZone), timeZone };
  return (
    useRecordQuery(['doseStopRules', day], store => queryDoseStopRules(store, day), {
      keepPreviousData: true,
    }).data ?? []
  );
}
