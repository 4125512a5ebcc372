import { Group, Skeleton, Stack, VisuallyHidden } from '@mantine/core';
import { isApiError } from '@senda/api-client';
import { getPeriodInstants } from '@senda/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { api, isAccessError, queryKeys } from '../../shared/api';
import { useFormat } from '../../shared/format';
import { useUrlState } from '../../shared/routing';
import { useIsPatientViewer, usePatientId } from '../../shared/session';
import { PageHeader, QueryState } from '../../shared/ui';
import { PatientAlertBanners } from '../alerts/PatientAlertBanners';
import { LockedRecord } from '../deletion/LockedRecord';
import { PausedFollowUpBanner } from '../patients/details/PausedFollowUpBanner';
import { getPeriodDates, PERIOD_NAMES } from './periods';
import { RecordHeader } from './RecordHeader';
import { RecordTabs } from './RecordTabs';
import { PatientRecordContext, type RecordPatient } from './usePatientRecord';

function RecordSkeleton({ title }: { title: string }): ReactNode {
  return (
    <Stack>
      <VisuallyHidden component="h1">{title}</VisuallyHidden>
      <Group gap="sm" wrap="nowrap">
        <Skeleton circle height={56} flex="none" />
        <Skeleton height={36} maw={320} />
      </Group>
      <Skeleton height={40} maw={720} radius="xl" />
      <Skeleton height={420} radius="lg" />
    </Stack>
  );
}

function RecordContent({ patient }: { patient: RecordPatient }): ReactNode {
  const isReadOnly = useIsPatientViewer();
  const { today } = useFormat(patient.timeZone);
  const periodName = useUrlState().getOption('period', PERIOD_NAMES);
  const record = useMemo(() => {
    const dates = getPeriodDates(periodName, today);
    const period = { ...dates, ...getPeriodInstants(dates, patient.timeZone) };
    return { patient, isReadOnly, periodName, period, today };
  }, [patient, isReadOnly, periodName, today]);

  return (
    <PatientRecordContext value={record}>
      <RecordHeader />
      {!isReadOnly && <PatientAlertBanners patientId={patient.id} />}
      {!isReadOnly && patient.status === 'paused' && <PausedFollowUpBanner patient={patient} />}
      <RecordTabs />
      <Outlet />
    </PatientRecordContext>
  );
}

export function PatientRecordPage(): ReactNode {
  const { t } = useTranslation('patientRecord');
  const patientId = usePatientId();
  const isPatientViewer = useIsPatientViewer();
  const query = useQuery({
    queryKey: queryKeys.patient(patientId, 'details'),
    queryFn: () => api.get('/patients/{patientId}', { params: { patientId } }),
  });
  const title = t(isPatientViewer ? 'ownTitle' : 'title');
  const isUnavailable = isAccessError(query.error) || query.isLoadingError;

  return (
    <>
      {isUnavailable && <PageHeader title={title} />}
      {isApiError(query.error, 'record_locked') ? (
        <LockedRecord />
      ) : (
        <QueryState query={query} skeleton={<RecordSkeleton title={title} />}>
          {/* The key keeps a half-filled form from passing from one patient to the next. */}
          {patient => <RecordContent key={patient.id} patient={patient} />}
        </QueryState>
      )}
    </>
  );
}
