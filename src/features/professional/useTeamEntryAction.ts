import { useNavigation } from '@react-navigation/native';
import type { GetEntryAction } from '../patientRecord/useOwnEntryAction';
import type { PatientDetails } from './patients';

/** Only a symptom report and a message hold more than their timeline row shows. */
export function useTeamEntryAction({
  id: patientId,
  name: patientName,
}: PatientDetails): GetEntryAction {
  const navigation = useNavigation();
  return ({ category, recordId }) => {
    switch (category) {
      case 'symptom':
        return () =>
          navigation.navigate('ProfessionalSymptomReport', { patientId, reportId: recordId });
      case 'message':
        return () => navigation.navigate('PatientThread', { patientId, patientName });
      default:
        return undefined;
    }
  };
}
