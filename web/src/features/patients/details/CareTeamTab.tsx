import { SimpleGrid, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, queryKeys } from '../../../shared/api';
import { useIsPatientViewer, usePatientId } from '../../../shared/session';
import { QueryState, SectionCard } from '../../../shared/ui';
import { AppAccessCard } from '../../accessCodes/AppAccessCard';
import { CareTeamEditor } from '../CareTeamEditor';
import { CareTeamMembers } from '../CareTeamMembers';
import { DetailsCard } from './DetailsCard';
import { StatusCard } from './StatusCard';

export function CareTeamTab(): ReactNode {
  const { t } = useTranslation('patients');
  const patientId = usePatientId();
  const isReadOnly = useIsPatientViewer();
  const params = { patientId };
  const patientQuery = useQuery({
    queryKey: queryKeys.patient(patientId, 'details'),
    queryFn: () => api.get('/patients/{patientId}', { params }),
  });
  const careTeamQuery = useQuery({
    queryKey: queryKeys.patient(patientId, 'careTeamMembers'),
    queryFn: () => api.get('/patients/{patientId}/care-team', { params }),
  });

  return (
    <QueryState query={patientQuery}>
      {patient => (
        <SimpleGrid cols={{ base: 1, md: 2 }}>
          <Stack>
            <DetailsCard patient={patient} isReadOnly={isReadOnly} />
            {!isReadOnly && <StatusCard patient={patient} />}
          </Stack>
          <Stack>
            <SectionCard title={t('careTeam.title')} description={t('careTeam.description')}>
              <QueryState query={careTeamQuery} isCompact>
                {({ items }) =>
                  isReadOnly ? (
                    <CareTeamMembers members={items} />
                  ) : (
                    <CareTeamEditor patientId={patientId} members={items} actingAs="member" />
                  )
                }
              </QueryState>
            </SectionCard>
            {!isReadOnly && <AppAccessCard patient={patient} />}
          </Stack>
        </SimpleGrid>
      )}
    </QueryState>
  );
}
