import { useNavigation } from '@react-navigation/native';
import type { TimelineEntry } from '@senda/domain';
import type { RootNavigation } from '../navigation';

/** Returns what pressing a timeline entry does, or undefined when it has no screen. */
export type GetEntryAction = (entry: TimelineEntry) => (() => void) | undefined;

export function useOwnEntryAction(): GetEntryAction {
  const navigation = useNavigation<RootNavigation>();
  return ({ category, recordId, refId }) => {
    switch (category) {
      case 'dose':
        return () => navigation.navigate('DoseConfirm', { taskId: recordId });
      case 'treatment':
        return () => navigation.navigate('DrugDetail', { medicationId: refId ?? recordId });
      case 'measurement':
        return () => navigation.navigate('MeasurementDetail', { measurementId: recordId });
      case 'symptom':
        return () => navigation.navigate('SymptomReport', { reportId: recordId });
      case 'questionnaire':
        return () => navigation.navigate('QuestionnaireResult', { responseId: recordId });
      case 'appointment':
        return () => navigation.navigate('Appointment', { taskId: recordId });
      case 'message':
        return () => navigation.popTo('Tabs', { screen: 'Messages' });
    }
  };
}
