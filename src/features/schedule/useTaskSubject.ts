import {
  getMedicationName,
  measurementTypeSchema,
  type DrugProduct,
  type MeasurementType,
  type Task,
} from '@senda/domain';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../shared/localisation';
import { useDrugCatalog } from '../medications/useDrugCatalog';
import { useRecordQuery } from '../sync/hooks';
import { useMedications } from './hooks';

export interface TaskSubject {
  /** In the current language where the centre's content has it; `task.title` otherwise. */
  title: string;
  /** Set for a dose, with the strength that this dose had. */
  product: DrugProduct | null;
  measurementType: MeasurementType | null;
}

export function useTaskSubject(task: Task): TaskSubject {
  const { t } = useTranslation('measurements');
  const { language, localizeText } = useFormatter();
  const catalog = useDrugCatalog();
  const { data: medications } = useMedications();
  const { data: questionnaire } = useRecordQuery(
    ['taskQuestionnaire', task.refId],
    store => store.getContent('questionnaire', task.refId ?? ''),
    { enabled: task.kind === 'questionnaire' },
  );
  const subject: TaskSubject = { title: task.title, product: null, measurementType: null };

  if (task.dose) {
    const drugId = medications?.find(({ id }) => id === task.refId)?.drugId ?? null;
    const product = {
      drugId,
      name: task.title,
      strength: task.dose.strength,
      form: task.dose.form,
    };
    return { ...subject, product, title: getMedicationName(catalog, product, language) };
  }
  if (task.kind === 'measure') {
    const { data: measurementType } = measurementTypeSchema.safeParse(task.refId);
    return measurementType
      ? { ...subject, measurementType, title: t(`types.${measurementType}`) }
      : subject;
  }
  return questionnaire ? { ...subject, title: localizeText(questionnaire.body.title) } : subject;
}
