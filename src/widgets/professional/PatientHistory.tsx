import { useNavigation } from '@react-navigation/native';
import type { MeasurementType } from '@senda/domain';
import { useState, type ReactElement } from 'react';
import { useRecordPeriod } from '../../features/patientRecord/useRecordPeriod';
import {
  useCentreThresholds,
  usePatientAdherence,
  usePatientMeasurements,
  usePatientTimeline,
  type PatientDetails,
} from '../../features/professional/patients';
import { useTeamEntryAction } from '../../features/professional/useTeamEntryAction';
import { AdherenceSection } from '../patientRecord/AdherenceSection';
import { ChartSection } from '../patientRecord/ChartSection';
import { LATEST_ENTRY_COUNT, LatestActivity } from '../patientRecord/LatestActivity';
import { PeriodSelector } from '../patientRecord/PeriodSelector';

export function PatientHistory({ patient }: { patient: PatientDetails }): ReactElement {
  const { id: patientId, timeZone } = patient;
  const navigation = useNavigation();
  const selection = useRecordPeriod(timeZone);
  const [type, setType] = useState<MeasurementType>('temperature');
  const adherenceQuery = usePatientAdherence(patientId, selection.period);
  const measurementsQuery = usePatientMeasurements(patientId, {
    type,
    from: selection.from,
    to: selection.to,
  });
  const thresholds = useCentreThresholds();
  const timelineQuery = usePatientTimeline(patientId, null, LATEST_ENTRY_COUNT);
  const getEntryAction = useTeamEntryAction(patient);
  return (
    <>
      <LatestActivity
        query={timelineQuery}
        timeZone={timeZone}
        getEntryAction={getEntryAction}
        onOpenTimeline={() => navigation.navigate('ProfessionalTimeline', { patientId })}
      />
      <PeriodSelector selection={selection} />
      <AdherenceSection query={adherenceQuery} />
      <ChartSection
        type={type}
        query={measurementsQuery}
        selection={selection}
        thresholds={thresholds}
        timeZone={timeZone}
        onTypeChange={setType}
      />
    </>
  );
}
